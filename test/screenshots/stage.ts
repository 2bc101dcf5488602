import path from 'node:path';

import type { Locator, Page } from 'playwright-core';

import { openPhone, type PhoneOptions } from '@/test/support/browser/phone';
import type { Preview } from '@/test/support/browser/preview';

import { createVariantSwitch, type VariantName } from './variants';

/** For the main state of each screen. */
export const SCREEN_VARIANTS: VariantName[] = ['dark', 'malay', 'small'];
/** For the screens on the way to an order. */
export const ORDERING_VARIANTS: VariantName[] = [...SCREEN_VARIANTS, 'largeText'];

/** Covers the 200 ms image fade and the layout passes of a virtualised list. */
const SETTLE_MS = 450;

/** Runs in the page. Lists text that crosses the screen's sides outside a horizontal scroller. */
function listOverflowingText(): string[] {
  return [...document.querySelectorAll<HTMLElement>('[dir="auto"]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) return false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (['auto', 'scroll'].includes(getComputedStyle(parent).overflowX)) return false;
      }
      return left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.innerText);
}

async function waitUntilSettled(page: Page) {
  await page.waitForTimeout(SETTLE_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
}

/** Gives one scenario its phones, and collects the problems that their screens show. */
export function createStage(preview: Preview, outputDirectory: string) {
  const phones: Awaited<ReturnType<typeof openPhone>>[] = [];
  const problems: string[] = [];
  // Chromium logs each refused request, and refusals are among the states that are captured.
  const expectedErrors = [/^Failed to load resource/];

  async function openStagePhone(options?: PhoneOptions) {
    const phone = await openPhone(preview, options);
    phones.push(phone);
    const applyVariant = await createVariantSwitch(phone.page);
    await applyVariant('light');

    /** Saves the screen as it is, and again in each of `variantNames`, scrolled to `subject`. */
    async function capture(name: string, variantNames: VariantName[] = [], subject?: Locator) {
      for (const variantName of ['light' as const, ...variantNames]) {
        await applyVariant(variantName);
        await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        await waitUntilSettled(phone.page);
        const fileName = `${name}.${variantName}.png`;
        await phone.page.screenshot({ path: path.join(outputDirectory, fileName), caret: 'hide' });
        const overflowingText = await phone.page.evaluate(listOverflowingText);
        problems.push(
          ...overflowingText.map((text) => `${fileName}: "${text}" overflows horizontally`),
        );
      }
      await applyVariant('light');
    }
    return { ...phone, capture };
  }

  return {
    openPhone: openStagePhone,
    /** For a scenario that causes an error on purpose. */
    expectConsoleError: (pattern: RegExp) => void expectedErrors.push(pattern),
    saveFailure: (name: string) =>
      phones.at(-1)?.page.screenshot({ path: path.join(outputDirectory, `${name}.failure.png`) }),
    async finish(): Promise<string[]> {
      const consoleErrors = phones.flatMap((phone) => phone.consoleErrors);
      await Promise.all(phones.map((phone) => phone.close()));
      return [
        ...problems,
        ...consoleErrors.filter((text) => !expectedErrors.some((pattern) => pattern.test(text))),
      ];
    },
  };
}

export type Stage = ReturnType<typeof createStage>;
