import type { TFunction } from 'i18next';
import { pressButton as pressLastButton } from '../chromium/actions';
import type { BrowserPhone } from '../chromium/browserPhone';

export function createScreenActions({ page, restart }: BrowserPhone, t: TFunction) {
  const pressButton = (name: string) => pressLastButton(page, name);

  return {
    pressButton,
    goBack: () => pressButton(t('common.back')),
    closeSheet: () => pressButton(t('common.close')),
    dismissTip: () => pressButton(t('tips.dismiss')),
    openTab: (tab: 'cuppings' | 'beans' | 'team' | 'settings') =>
      page.getByRole('tab', { name: t(`tabs.${tab}`) }).click(),
    openCupping: (title: string) =>
      page.getByTestId('cupping-row').filter({ hasText: title }).click(),
    async openBean(name: string) {
      await page.getByTestId('bean-row').filter({ hasText: name }).click();
      await page.getByTestId('bean-hero').waitFor();
    },
    /** Scrolls whatever is under the middle of the screen. */
    async scrollBy(deltaY: number, deltaX = 0) {
      await page.mouse.move(150, 420);
      await page.mouse.wheel(deltaX, deltaY);
    },
    /** Restarts the app with the system's font size multiplied by `fontScale`. */
    async setFontScale(fontScale: number) {
      await page.evaluate(value => localStorage.setItem('fontScale', value), String(fontScale));
      await restart();
    },
  };
}
