import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { BrowserPhone } from '../chromium/browserPhone';
import type { Credentials } from '../fixtures/accounts';
import type { createScreenActions } from './screenActions';

export interface ScenarioContext extends ReturnType<typeof createScreenActions> {
  /** Shows the preview, signed out and with empty storage. */
  page: Page;
  phone: BrowserPhone;
  /** Translates a key into the current variant's language. */
  t: TFunction;
  signIn(user: Credentials): Promise<void>;
  /** Writes build/screenshots/<file>-<name>-<variant>.png. */
  capture(name: string): Promise<void>;
}

/** Each export of a file in scenarios/ is one of these. It runs once per variant. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
