import { createInstance, type i18n, type Resource } from 'i18next';

import { DEFAULT_LANGUAGE, type Language } from '@/domain/common/language';
import { formatSen, formatSenCompact } from '@/domain/common/money';

import { DATE_PATTERNS, formatDate, type DateStyle } from './dateFormats';

/**
 * Creates an i18next instance with Petik's formats: `{{totalSen, money}}`,
 * `{{amountSen, moneyCompact}}`, and one per date style, such as `{{readyEta, time}}`.
 */
export function createTranslator(resources: Resource, language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // Translations become React Native text or push text, never HTML.
    interpolation: { escapeValue: false },
  });

  const { formatter } = translator.services;
  formatter?.add('money', (amountSen: number) => formatSen(amountSen));
  formatter?.add('moneyCompact', (amountSen: number) => formatSenCompact(amountSen));
  for (const style of Object.keys(DATE_PATTERNS) as DateStyle[]) {
    formatter?.add(style, (value: Date | string, activeLanguage) =>
      formatDate(value, style, activeLanguage as Language),
    );
  }
  return translator;
}
