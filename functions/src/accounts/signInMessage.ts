import { SIGN_IN_CODE_LIFETIME_MS } from '@/domain/accounts/signInCode';
import type { Language } from '@/domain/common/language';
import { MINUTE_MS } from '@/domain/common/time';
import { createTranslator } from '@/locales/createTranslator';
import { accounts as english } from '@/locales/en/accounts';
import { accounts as malay } from '@/locales/ms/accounts';

const translator = createTranslator(
  { en: { translation: { accounts: english } }, ms: { translation: { accounts: malay } } },
  'en',
);

export function formatSignInMessage(code: string, language: Language): string {
  const minuteCount = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;
  return translator.t('accounts.sms', { lng: language, code, minuteCount });
}
