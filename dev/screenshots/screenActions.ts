import type { TFunction } from 'i18next';
import type { BrowserPhone } from '../chromium/browserPhone';

export function createScreenActions({ page, restart }: BrowserPhone, t: TFunction) {
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).last().click();

  return {
    pressButton,
    goBack: () => pressButton(t('common.back')),
    closeSheet: () => pressButton(t('common.close')),
    dismissTip: () => pressButton(t('tips.dismiss')),
    openTab: (tab: 'cuppings' | 'beans' | 'team' | 'settings') =>
      page.getByRole('tab', { name: t(`tabs.${tab}`) }).click(),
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
