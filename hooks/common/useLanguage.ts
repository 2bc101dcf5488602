import { useLocales } from 'expo-localization';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@/domain/common/language';
import { formatDate, type DateStyle } from '@/locales/dateFormats';

import { usePreferencesStore } from './useAppStores';

/** The language chosen in Profile, or else the first of the phone's that Petik has. */
export function useLanguage(): Language {
  const chosenLanguage = usePreferencesStore((state) => state.language);
  const [phoneLanguage] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return chosenLanguage ?? phoneLanguage ?? DEFAULT_LANGUAGE;
}

/** Returns `formatDate` for the current language. */
export function useDateFormatter(): (value: Date | string, style: DateStyle) => string {
  const { language } = useTranslation().i18n;
  return useCallback((value, style) => formatDate(value, style, language as Language), [language]);
}
