import type { Page, Route } from 'playwright-core';
import { getCurrentPorts } from '../backend/currentEnvironment';
import { createNetworkControls, startNetworkProxy } from '../backend/networkProxy';
import { type EmulatorPorts, formatUrl, HOST } from '../environments';
import { registerPhone } from '../openPhones';
import { getBrowser } from './browser';
import { trackListenChannels } from './listenChannels';

const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 90_000;

/** What Chromium and Firestore log when a request fails, which the app handles itself. */
const REQUEST_FAILURE_PATTERN =
  /^Failed to load resource|Could not reach Cloud Firestore|WebSocket connection|^\[vite\] failed to connect|WebSocket closed without opened/;

export interface BrowserPhoneOptions {
  width?: number;
  height?: number;
  theme?: 'light' | 'dark';
  language?: 'en' | 'ru';
  /** The link that the app opens with. */
  initialUrl?: string;
  timezoneId?: string;
  /** Defaults to the current environment's preview. */
  previewUrl?: string;
}

function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  const recordError = (text: string) => {
    if (!REQUEST_FAILURE_PATTERN.test(text)) errors.push(text);
  };
  page.on('console', message => message.type() === 'error' && recordError(message.text()));
  page.on('pageerror', error => recordError(error.stack || error.message));
  return errors;
}

/** Sends a request for an emulator through the proxy, and aborts one for any other address. */
function routeThroughProxy(route: Route, proxyPorts: EmulatorPorts) {
  const url = new URL(route.request().url());
  const ports = getCurrentPorts();
  const emulator = (['auth', 'firestore', 'functions'] as const).find(
    name => url.host === `${HOST}:${ports[name]}`,
  );
  if (!emulator) return route.abort();
  url.port = String(proxyPorts[emulator]);
  return route.continue({ url: url.href });
}

/** Opens the preview in a phone-sized browser context with its own storage and network. */
export async function openBrowserPhone(options: BrowserPhoneOptions = {}) {
  const { width = 390, height = 844, theme = 'light', language = 'en' } = options;
  const previewUrl = options.previewUrl ?? formatUrl(getCurrentPorts().preview);
  const browser = await getBrowser();
  const proxy = await startNetworkProxy(getCurrentPorts());
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    colorScheme: theme,
    locale: language,
    timezoneId: options.timezoneId,
    // A page that `route.fulfill` served while offline needs this to reach the emulators.
    permissions: ['local-network-access'],
  });
  const endListenChannels = trackListenChannels(context);
  const close = async () => {
    proxy.close();
    await context.close();
    await endListenChannels();
  };
  registerPhone({ close });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);

  // An installed app launches with no network, so the preview's own files load while offline.
  let isOffline = false;
  await context.route('**', async route => {
    if (new URL(route.request().url()).origin !== previewUrl) {
      return routeThroughProxy(route, proxy.ports);
    }
    return isOffline ? route.fulfill({ response: await route.fetch() }) : route.continue();
  });

  const page = await context.newPage();
  const consoleErrors = collectConsoleErrors(page);
  const launch = async (link?: string) => {
    await page.goto(link ? `${previewUrl}/?${new URLSearchParams({ link })}` : previewUrl);
  };
  await launch(options.initialUrl);

  return {
    page,
    /** Uncaught errors and `console.error` calls, other than failed requests. */
    consoleErrors,
    network: createNetworkControls(proxy, isConnected => {
      isOffline = !isConnected;
      return context.setOffline(isOffline);
    }),
    /** Loads the app again with its storage kept, opening `link` if given. */
    restart: launch,
    close,
  };
}

export type BrowserPhone = Awaited<ReturnType<typeof openBrowserPhone>>;
