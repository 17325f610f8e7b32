import { createDemoRoastery } from '../../seed/demoRoastery';
import type { Scenario } from '../scenario';

export const demoRoastery: Scenario = async ({ page, t, signIn, capture }) => {
  const { owner } = await createDemoRoastery();
  await signIn(owner);
  await page.getByRole('tab', { name: t('tabs.beans') }).waitFor();
  await capture('demo-roastery');
};
