import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import { isSentAsGift } from '@/domain/giftCards/giftCards';
import type { GiftCard } from '@/domain/giftCards/types';
import { readActiveMember } from '@/functions/src/common/access';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { recordNotification } from '@/functions/src/notifications/recordNotification';
import type { ServerServices } from '@/functions/src/services/types';

import { creditGiftCard } from './creditGiftCard';

async function findRecipient(
  { firestore }: ServerServices,
  { recipientPhone }: GiftCard,
): Promise<Member | undefined> {
  if (!recipientPhone) return undefined;
  const owners = getCollection(firestore, 'users').where('phone', '==', recipientPhone);
  const { docs } = await owners.limit(1).get();
  return docs.map((snapshot) => snapshot.data()).find((member) => !member.deletionRequestedAt);
}

/**
 * Returns the function that issues a card whose payment has succeeded. The buyer's own card is
 * credited at once. A gift notifies its recipient if a member, else the buyer, who shares the code.
 */
export async function prepareGiftCardIssue(
  services: ServerServices,
  transaction: Transaction,
  giftCardId: string,
): Promise<() => void> {
  const reference = getCollection(services.firestore, 'giftCards').doc(giftCardId);
  const card = await readDocument(reference, transaction);
  if (!card) throw new Error(`Gift card ${giftCardId} does not exist`);
  if (card.status !== 'pendingPayment') return () => {};

  const [buyer, recipient] = await Promise.all([
    readActiveMember(services, card.buyerId, transaction),
    findRecipient(services, card),
  ]);
  if (buyer && !isSentAsGift(card)) return () => creditGiftCard(services, transaction, card, buyer);

  return () => {
    transaction.update(reference, { status: 'issued', recipientId: recipient?.id });
    const details = { giftCardId, amountSen: card.amountSen };
    if (recipient) {
      recordNotification(services, transaction, recipient.id, { kind: 'giftReceived', ...details });
    } else if (buyer) {
      recordNotification(services, transaction, buyer.id, { kind: 'giftIssued', ...details });
    }
  };
}
