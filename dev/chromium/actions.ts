import type { Locator, Page } from 'playwright-core';
import type { Credentials } from '../fixtures/accounts';

const ENGLISH_SIGN_IN_LABELS = { email: 'E-mail', password: 'Password', submit: 'Sign in' };
const DRAG_STEP_COUNT = 8;

/** Signs in through the Sign-in screen, and resolves when that screen is gone. */
export async function signIn(page: Page, user: Credentials, labels = ENGLISH_SIGN_IN_LABELS) {
  const passwordField = page.getByLabel(labels.password, { exact: true });
  await page.getByLabel(labels.email, { exact: true }).fill(user.email);
  await passwordField.fill(user.password);
  await page.getByRole('button', { name: labels.submit, exact: true }).click();
  await passwordField.waitFor({ state: 'detached' });
}

/** Drags with the pointer from the middle of `slider` to `fraction` (0 to 1) of its width. */
export async function dragSlider(slider: Locator, fraction: number) {
  const page = slider.page();
  await slider.hover();
  // The slider's web build measures its position again only on `resize`.
  await page.evaluate(() => window.dispatchEvent(new Event('resize')));
  const box = await slider.boundingBox();
  if (!box) throw new Error('The slider has no bounding box.');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, box.y + box.height / 2, {
    steps: DRAG_STEP_COUNT,
  });
  await page.mouse.up();
}

/** Presses the last matching button, which is the one in the topmost screen, sheet or dialog. */
export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).last().click();
}

export function fillField(scope: Page | Locator, label: string, text: string) {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function waitForText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}
