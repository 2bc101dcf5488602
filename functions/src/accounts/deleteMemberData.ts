import { FieldValue, type Query } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import type { DocumentFields } from '@/domain/common/documents';
import { getCollection, readDocument, readPages } from '@/functions/src/common/firestore';
import { createKeyedHash } from '@/functions/src/common/hashing';
import { changeBalance } from '@/functions/src/loyalty/ledger';
import { saveLoyaltyHistory } from '@/functions/src/loyalty/loyaltyHistory';
import type { ServerServices } from '@/functions/src/services/types';

import { findAuthUser } from './authUsers';
import { DELETED_RECORDS, RETAINED_RECORDS, type MemberRecords } from './memberRecords';

async function updateMatches(query: Query, changes: DocumentFields): Promise<void> {
  for await (const page of readPages(query)) {
    await Promise.all(page.map(({ ref }) => ref.update(changes)));
  }
}

async function deleteMatches(query: Query): Promise<void> {
  for await (const page of readPages(query)) {
    await Promise.all(page.map(({ ref }) => ref.delete()));
  }
}

function createFieldDeletions(fields: string[] = []): DocumentFields {
  return Object.fromEntries(fields.map((field) => [field, FieldValue.delete()]));
}

/** Sets both balances to 0 through the ledger, so that its entries still sum to the liability. */
async function forfeitBalances(services: ServerServices, userId: string): Promise<void> {
  const reference = getCollection(services.firestore, 'users').doc(userId);
  await services.firestore.runTransaction(async (transaction) => {
    const member = await readDocument(reference, transaction);
    if (!member) return;
    for (const account of ['points', 'giftBalanceSen'] as const) {
      const amount = -member[account];
      changeBalance(services, transaction, member, { account, amount, reason: 'accountDeleted' });
    }
  });
}

/** The referrer keeps the entry in their list. Its document ID is the referred member's uid. */
async function anonymizeReferral(
  { firestore }: ServerServices,
  userId: string,
  anonymousId: string,
) {
  const referrals = getCollection(firestore, 'referrals');
  // The referrer's own deletion can change `referrerId` at the same time.
  await firestore.runTransaction(async (transaction) => {
    const referral = await readDocument(referrals.doc(userId), transaction);
    if (!referral) return;
    transaction
      .set(referrals.doc(anonymousId), { ...referral, id: anonymousId, referredName: undefined })
      .delete(referrals.doc(userId));
  });
}

async function removeFromRecords(services: ServerServices, { id, phone }: Member): Promise<void> {
  const { firestore } = services;
  const queryRecords = ({ collection, userIdField }: MemberRecords) =>
    firestore.collection(collection).where(userIdField, '==', id);
  // One ID for all of the member's records, also on a retry, so that they still reconcile.
  const anonymousId = `deleted-${createKeyedHash(services, 'deletedMember', id).slice(0, 20)}`;

  for (const records of DELETED_RECORDS) await deleteMatches(queryRecords(records));
  for (const records of RETAINED_RECORDS) {
    await updateMatches(queryRecords(records), {
      ...createFieldDeletions(records.personalFields),
      [records.userIdField]: anonymousId,
    });
  }

  // A card that was sent before the member joined has their number and no `recipientId`.
  if (phone) {
    const cardsToPhone = firestore.collection('giftCards').where('recipientPhone', '==', phone);
    await updateMatches(cardsToPhone, createFieldDeletions(['recipientPhone', 'message']));
  }
  await anonymizeReferral(services, id, anonymousId);
}

/** Every step can be repeated. The user document goes last, so the next run resumes a failed one. */
export async function deleteMemberData(services: ServerServices, member: Member): Promise<void> {
  await saveLoyaltyHistory(services, member);
  await forfeitBalances(services, member.id);
  await removeFromRecords(services, member);
  if (await findAuthUser(services, { uid: member.id })) await services.auth.deleteUser(member.id);

  const reference = getCollection(services.firestore, 'users').doc(member.id);
  await deleteMatches(reference.collection('favourites'));
  await reference.delete();
}
