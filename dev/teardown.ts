type Teardown = () => unknown;

const teardowns: Teardown[] = [];

/** Registers the release of a connection that would otherwise keep the process alive. */
export function registerTeardown(teardown: Teardown): void {
  teardowns.push(teardown);
}

/** Runs the registered teardowns, the most recent first. */
export async function runTeardowns(): Promise<void> {
  for (const teardown of teardowns.splice(0).reverse()) await teardown();
}
