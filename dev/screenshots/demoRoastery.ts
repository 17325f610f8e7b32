import { createDemoRoastery } from '../seed/demoRoastery';

let roastery: ReturnType<typeof createDemoRoastery> | undefined;

/** Returns the demo roastery that all scenarios of a run share. They must not change its data. */
export function getDemoRoastery() {
  return (roastery ??= createDemoRoastery());
}
