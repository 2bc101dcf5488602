import type { Page } from 'playwright-core';

import { createMemoryStorage } from '@/dev/app/fakes/system';
import type { CartLine } from '@/domain/orders/types';
import { createCartStore } from '@/state/cartStore';
import { createPreferencesStore } from '@/state/preferencesStore';
import { auth } from '@/test/support/backend';

import type { Preview } from './preview';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
/** Long enough for the SDK to send its removals to the emulator. */
const LISTENER_REMOVAL_MS = 500;
const BUNDLE_TIMEOUT_MS = 300_000;
/** The request that closes a Firestore channel. */
const TERMINATION_URL = /TYPE=terminate/;

export interface PhoneOptions {
  /** Signs in as this user after the launch. */
  user?: { id: string };
  storeId?: string;
  cart?: CartLine[];
  /** Runs before the app loads, for example to block requests. */
  beforeLoad?(page: Page): Promise<unknown>;
}

function createStorageEntries({ storeId, cart }: PhoneOptions) {
  const storage = createMemoryStorage();
  if (storeId) createPreferencesStore(storage).getState().update({ selectedStoreId: storeId });
  if (cart) createCartStore(storage).getState().setLines(cart);
  return [...storage.entries];
}

async function signIn(page: Page, user: { id: string }) {
  const token = await auth.createCustomToken(user.id);
  await page.evaluate((customToken) => petik.backend.auth.signInWithToken(customToken), token);
  await page.waitForFunction(() => sessionStorage.getItem('petik.session')?.includes('"member":'));
}

/** Opens the app in a fresh browser context of a phone's size. */
export async function openPhone({ browser, url }: Preview, options: PhoneOptions = {}) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    locale: 'en-MY',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();
  const consoleErrors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(String(error)));

  // Without its sockets, Metro cannot reload the page when a file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.addInitScript((entries) => {
    if (window === top && sessionStorage.length === 0)
      entries.forEach(([key, value]) => sessionStorage.setItem(key, value));
  }, createStorageEntries(options));
  await options.beforeLoad?.(page);
  await page.goto(url, { timeout: BUNDLE_TIMEOUT_MS });
  await page.getByRole('tablist').first().waitFor();
  if (options.user) await signIn(page, options.user);

  /** Presses a control on the visible screen. A string must match the whole name. */
  async function press(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    await page.getByRole(role, { name, exact: true }).first().click();
  }

  return {
    page,
    consoleErrors,
    press,
    openTab: (name: string) => press(new RegExp(`^${name}(,|$)`), 'tab'),
    enterText: (name: string | RegExp, text: string) =>
      page.getByRole('textbox', { name }).or(page.getByRole('searchbox', { name })).fill(text),
    waitForText: (text: string | RegExp) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    setConnected: (isConnected: boolean) =>
      page.evaluate((value) => petik.connectivity.setConnected(value), isConnected),
    async close() {
      // The newest route wins, so this request passes even if the scenario holds all others.
      await page.route(TERMINATION_URL, (route) => route.continue());
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await page.evaluate(() => petik.stopListeners());
      await page.waitForTimeout(LISTENER_REMOVAL_MS);
      await context.close();
    },
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;
