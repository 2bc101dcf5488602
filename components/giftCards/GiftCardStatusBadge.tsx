import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { StatusTone } from '@/components/common/statusTones';
import type { GiftCard } from '@/domain/giftCards/types';

const TONES: Record<GiftCard['status'], StatusTone> = {
  pendingPayment: 'neutral',
  issued: 'warning',
  redeemed: 'success',
};

export function GiftCardStatusBadge({ status }: Pick<GiftCard, 'status'>) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`giftCards.card.statuses.${status}`)} />;
}
