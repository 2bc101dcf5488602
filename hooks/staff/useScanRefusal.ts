import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '@/domain/api';
import { useFailureText } from '@/hooks/common/useFailureText';

export interface ScanRefusal {
  /** `warning`: the same code can succeed later. `error`: it cannot succeed at this store. */
  tone: 'warning' | 'error';
  title: string;
  message: string;
}

/** Words a failed `collectOrder` request for the counter. */
export function useScanRefusal(error: ApiFailure): ScanRefusal {
  const { t } = useTranslation();
  const failureText = useFailureText()(error);
  const { reason } = error;
  const { status, pickupNumber, storeName } = error.params;

  if (reason === 'notReady') {
    const isInProgress = status === 'paid' || status === 'preparing';
    const key = isInProgress || status === 'cancelled' ? status : 'unpaid';
    return {
      tone: isInProgress ? 'warning' : 'error',
      title: failureText,
      message: t(`staff.scanner.messages.${key}`, { pickupNumber }),
    };
  }
  if (reason === 'wrongStore' || reason === 'alreadyCollected' || reason === 'invalidCode') {
    return {
      tone: 'error',
      title: failureText,
      message: t(`staff.scanner.messages.${reason}`, { pickupNumber, storeName }),
    };
  }
  if (reason === 'unreachable') {
    return {
      tone: 'warning',
      title: t('staff.scanner.offlineTitle'),
      message: t('staff.scanner.messages.offline'),
    };
  }
  return { tone: 'warning', title: t('staff.scanner.failedTitle'), message: failureText };
}
