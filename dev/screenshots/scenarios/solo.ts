import { createCompany } from '../../fixtures/companies';
import { createSession } from '../../fixtures/sessions';
import type { Scenario } from '../scenario';

/** One bag at home, from the last score to the results. */
export const oneBag: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, dismissTip, openCupping } = context;
  const { owner } = await createCompany({ name: 'My kitchen' });
  const { session } = await createSession(owner);
  await signIn(owner);
  await openCupping(session.title);
  await dismissTip();
  await pressButton(t('session.submit'));
  await capture('summary');
  await pressButton(t('common.done'));
  await capture('submitted');
  await pressButton(t('session.actions.reveal'));
  await page.getByTestId('confirm-dialog').waitFor();
  await capture('reveal');
  await pressButton(t('session.actions.reveal'));
  await page.getByTestId('open-cupping').waitFor({ state: 'detached' });
  await capture('revealed');
};

export const offline: Scenario = async ({ page, phone, t, signIn, capture }) => {
  const { owner } = await createCompany({ name: 'My kitchen' });
  await createSession(owner, { scores: { [owner.userId]: [{}] } });
  await signIn(owner);
  await page.getByText(t('cuppings.hero.revealPrompt')).waitFor();
  await phone.network.cut();
  await capture('submitted-offline');
};
