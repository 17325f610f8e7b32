import { pressButton, signIn } from '../../../dev/chromium/actions';
import { openBrowserPhone } from '../../../dev/chromium/browserPhone';

export async function openSignedInPhone(user, options = {}) {
  const phone = await openBrowserPhone(options);
  await signIn(phone.page, user);
  return phone;
}

export const getSlider = (page, name) => page.getByRole('slider', { name });

export async function pressAndConfirm(page, label) {
  await pressButton(page, label);
  await pressButton(page.getByTestId('confirm-dialog'), label);
}

/** Opens Comparison from a revealed session, and returns its rows once they have loaded. */
export async function openComparison(page) {
  await pressButton(page, 'See results');
  const rows = page.getByTestId('comparison-row');
  await rows.first().waitFor();
  return rows;
}
