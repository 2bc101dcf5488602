import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiFailure } from '@/domain/api';

/** Returns a function that words any error for the user. */
export function useFailureText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const defaultValue = t('failures.unexpected');
      if (!(error instanceof ApiFailure)) return defaultValue;
      // A newer server can send a reason that this version has no text for.
      return t(`failures.${error.reason}`, { ...error.params, defaultValue });
    },
    [t],
  );
}
