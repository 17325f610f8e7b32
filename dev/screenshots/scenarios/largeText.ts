import { getDemoRoastery } from '../demoRoastery';
import type { Scenario } from '../scenario';

const FONT_SCALE = 2;

export const cuppings: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, goBack, dismissTip, scrollBy } = context;
  await context.setFontScale(FONT_SCALE);
  await page.getByText(t('auth.subtitles.signIn')).waitFor();
  await capture('sign-in');
  await signIn((await getDemoRoastery()).owner);
  await page.getByTestId('open-cupping').waitFor();
  await capture('cuppings');
  await page.getByTestId('open-cupping').getByRole('button').click();
  await dismissTip();
  await capture('session');
  await scrollBy(400);
  await capture('session-sliders');
  await goBack();
  await scrollBy(600);
  await capture('cuppings-rows');
  await page.getByTestId('cupping-row').filter({ hasText: 'New arrivals' }).click();
  await pressButton(t('session.compare'));
  await page.getByTestId('sample-detail').waitFor();
  await capture('comparison');
  await scrollBy(600);
  await capture('comparison-radar');
  await goBack();
  await goBack();
  await pressButton(t('cuppings.newCupping'));
  await dismissTip();
  await capture('form');
  await scrollBy(900);
  await capture('form-setup');
};

export const tabs: Scenario = async context => {
  const { page, t, signIn, capture, goBack, dismissTip, openTab, scrollBy } = context;
  await context.setFontScale(FONT_SCALE);
  const { owner } = await getDemoRoastery();
  await signIn(owner);
  await openTab('beans');
  await dismissTip();
  await page.getByTestId('bean-row').first().waitFor();
  await capture('beans');
  await page.getByTestId('bean-row').first().click();
  await page.getByTestId('bean-hero').waitFor();
  await capture('bean');
  await scrollBy(600);
  await capture('bean-packs');
  await goBack();
  await openTab('team');
  await dismissTip();
  await capture('team');
  await openTab('settings');
  await page.getByText(t('settings.accountSection'), { exact: true }).waitFor();
  await capture('settings');
};
