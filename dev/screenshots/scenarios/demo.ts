import { getDemoRoastery } from '../demoRoastery';
import type { Scenario } from '../scenario';

/** The main screens of the demo roastery, at one size in both variants, for the README. */
export const demoRoastery: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, goBack, dismissTip, openTab } = context;
  await page.setViewportSize({ width: 390, height: 844 });
  await signIn((await getDemoRoastery()).owner);
  await page
    .getByTestId('open-cupping')
    .getByText(t('cuppings.hero.progress', { submittedCount: 2, count: 4 }))
    .waitFor();
  await capture('cuppings');
  await page.getByTestId('open-cupping').getByRole('button').click();
  await dismissTip();
  await page.getByRole('tab', { name: 'Guji Hambela' }).click();
  await context.scrollBy(-1000);
  await capture('session');
  await goBack();
  await page.getByRole('checkbox', { name: t('cuppings.filters.closed') }).click();
  await context.openCupping('Filter menu review');
  await pressButton(t('session.compare'));
  await page.getByTestId('sample-detail').waitFor();
  await capture('comparison');
  await goBack();
  await goBack();
  await openTab('beans');
  await page.getByRole('searchbox').fill('guji');
  await context.openBean('Guji Hambela');
  await page.getByTestId('pack-card').filter({ hasText: 'GH-36' }).waitFor();
  await capture('bean');
};
