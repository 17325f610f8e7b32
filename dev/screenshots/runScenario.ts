import { createI18n } from '../../src/i18n/createI18n';
import { resolveProjectPath } from '../backend/paths';
import { signIn } from '../chromium/actions';
import { openBrowserPhone } from '../chromium/browserPhone';
import { createScreenActions } from './screenActions';
import type { Scenario } from './scenario';

export const OUTPUT_DIRECTORY = 'build/screenshots';

export const VARIANTS = [
  { theme: 'light', language: 'en', width: 390, height: 844 },
  { theme: 'dark', language: 'ru', width: 320, height: 640 },
] as const;

/** React Native's animations run in JavaScript, where Playwright cannot wait for them. */
const ANIMATION_DURATION_MS = 500;

/** Rejects if `scenario` throws or the app logs an error. A failure is captured as `failed`. */
export async function runScenario(
  fileName: string,
  scenario: Scenario,
  variant: (typeof VARIANTS)[number],
  previewUrl: string,
): Promise<void> {
  const phone = await openBrowserPhone({ ...variant, previewUrl });
  const { page, consoleErrors } = phone;
  const t = createI18n(variant.language).getFixedT(variant.language);
  const signInLabels = {
    email: t('auth.email'),
    password: t('auth.password'),
    submit: t('auth.signIn'),
  };

  async function capture(name: string) {
    const relativePath = `${OUTPUT_DIRECTORY}/${fileName}-${name}-${variant.theme}-${variant.language}.png`;
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: resolveProjectPath(relativePath) });
    console.log(relativePath);
  }

  try {
    await scenario({
      page,
      phone,
      t,
      capture,
      signIn: user => signIn(page, user, signInLabels),
      ...createScreenActions(phone, t),
    });
  } catch (error) {
    await capture(`${scenario.name}-failed`);
    throw error;
  } finally {
    await phone.close();
    for (const message of consoleErrors) console.error(`Console error: ${message}`);
  }
  if (consoleErrors.length > 0) throw new Error(`The app logged ${consoleErrors.length} errors.`);
}
