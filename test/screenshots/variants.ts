import type { Page } from 'playwright-core';

import { PHONE_VIEWPORT } from '@/test/support/browser/phone';

const DEFAULT_SETTINGS = {
  viewport: PHONE_VIEWPORT,
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light' as 'light' | 'dark',
  locale: 'en-MY',
  textScale: 1,
};

export const VARIANTS = {
  light: DEFAULT_SETTINGS,
  dark: { ...DEFAULT_SETTINGS, colorScheme: 'dark' as const },
  malay: { ...DEFAULT_SETTINGS, locale: 'ms-MY' },
  small: {
    ...DEFAULT_SETTINGS,
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  tablet: {
    ...DEFAULT_SETTINGS,
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
  },
  largeText: { ...DEFAULT_SETTINGS, textScale: 2 },
};

export type VariantName = keyof typeof VARIANTS;

/** Runs in the page. A browser has no system text size, so this scales each piece of text. */
function scaleText(scale: number) {
  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;
  const rules = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
  ].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    // react-native-web keeps the props that limit scaling out of the DOM, so read them from React.
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    let factor = scale;
    for (fiber = fiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      factor = Math.min(factor, allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? scale));
    }
    const scaledLineHeight =
      lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`;
    return `[data-text-index="${index}"] { font-size: ${parseFloat(fontSize) * factor}px !important; line-height: ${scaledLineHeight} !important }`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), {
      id: 'text-scale',
      textContent: rules.join('\n'),
    }),
  );
}

/** Runs in the page. */
function setLocale(locale: string) {
  Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
  dispatchEvent(new Event('languagechange'));
}

async function waitForIdle(page: Page) {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
  );
}

/** Returns the function that changes the phone's settings while the app keeps running. */
export async function createVariantSwitch(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async function applyVariant(name: VariantName) {
    const { viewport, insets, colorScheme, locale, textScale } = VARIANTS[name];
    await page.emulateMedia({ colorScheme });
    // react-native-web misses the change if a resize renders the app in the same frame.
    await waitForIdle(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.evaluate(setLocale, locale);
    await page.evaluate((fontScale) => petik.setFontScale(fontScale), textScale);
    await waitForIdle(page);
    await page.evaluate(scaleText, textScale);
  };
}
