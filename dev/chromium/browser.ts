import { type Browser, chromium } from 'playwright-core';
import { requireExecutable } from '../backend/prerequisites';
import { HOST } from '../environments';
import { registerTeardown } from '../teardown';

let sharedBrowser: Promise<Browser> | undefined;

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    requireExecutable('chromium', 'Install Chromium, or set CHROMIUM_PATH to its executable.')
  );
}

async function launchBrowser() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`],
  });
  registerTeardown(() => {
    sharedBrowser = undefined;
    return browser.close();
  });
  return browser;
}

/** Returns this process's Chromium, which resolves no host name. */
export function getBrowser(): Promise<Browser> {
  return (sharedBrowser ??= launchBrowser());
}
