import { useTranslation } from 'react-i18next';

import { HOUR_MS } from '@/domain/common/time';
import { formatTimestamp } from '@/locales/formatTimestamp';

import { useNow } from './useNow';

/** `formatTimestamp` for the current language and time. It changes only at midnight. */
export function useTimestampText(at: Date): string {
  const { t } = useTranslation();
  return formatTimestamp(t, at, useNow(HOUR_MS));
}
