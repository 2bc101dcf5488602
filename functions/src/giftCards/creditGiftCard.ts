import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import type { GiftCard } from '@/domain/giftCards/types';
import { getCollection } from '@/functions/src/common/firestore';
import { changeBalance } from '@/functions/src/loyalty/ledger';
import type { ServerServices } from '@/functions/src/services/types';

/** Moves the card's amount to the member's balance. Both must have been read in `transaction`. */
export function creditGiftCard(
  services: ServerServices,
  transaction: Transaction,
  card: GiftCard,
  member: Member,
): void {
  transaction.update(getCollection(services.firestore, 'giftCards').doc(card.id), {
    status: 'redeemed',
    redeemedBy: member.id,
    redeemedAt: services.clock.now(),
  });
  changeBalance(services, transaction, member, {
    account: 'giftBalanceSen',
    amount: card.amountSen,
    reason: 'giftCardRedeemed',
    giftCardId: card.id,
  });
}
