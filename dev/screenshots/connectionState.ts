import type { BrowserPhone } from '../chromium/browserPhone';

/** Runs in the page. `sessionStorage` keeps the state across a restart. */
const INIT_SCRIPT = `void Object.defineProperty(navigator, 'onLine', {
  get: () => sessionStorage.getItem('connectionState') !== 'offline',
});`;

/**
 * Returns `phone` with a `navigator.onLine` that only its network controls change. Chromium's own
 * value is always false on a host whose only interface is the loopback.
 */
export async function emulateConnectionState(phone: BrowserPhone): Promise<BrowserPhone> {
  const { page, network } = phone;
  const setState = (state: 'online' | 'offline') =>
    page.evaluate(eventName => {
      sessionStorage.setItem('connectionState', eventName);
      window.dispatchEvent(new Event(eventName));
    }, state);
  await page.addInitScript(INIT_SCRIPT);
  await page.evaluate(INIT_SCRIPT);
  await setState('online');

  return {
    ...phone,
    network: {
      ...network,
      cut: () => network.cut().then(() => setState('offline')),
      restore: () => network.restore().then(() => setState('online')),
    },
  };
}
