import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import { keepValid } from '@/domain/common/parsing';
import { addMilliseconds, DAY_MS } from '@/domain/common/time';
import { MIN_DAYS_BETWEEN_BIRTHDAY_VOUCHERS } from '@/domain/loyalty/birthday';
import { parseVoucher } from '@/domain/loyalty/parseVoucher';
import { getTypedCollection, readDocument } from '@/functions/src/common/firestore';
import { createKeyedHash } from '@/functions/src/common/hashing';
import type { ServerServices } from '@/functions/src/services/types';

import { getUnparsedVouchers } from './voucherLookup';

const MAX_BIRTHDAY_VOUCHER_COUNT = 100;

/** `loyaltyHistory/{keyed hash of a sign-in identity}`: the limits that outlive an account. */
interface LoyaltyHistory {
  wasReferred?: true;
  /** The earliest start of the next birthday voucher. */
  nextBirthdayVoucherAt?: Date;
}

type MemberIdentity = Pick<Member, 'id' | 'phone'>;

/** Returns one reference for the member's phone number and one per Apple or Google account. */
async function listHistoryReferences(services: ServerServices, member: MemberIdentity) {
  const { users } = await services.auth.getUsers([{ uid: member.id }]);
  const identities = users
    .flatMap((user) => user.providerData)
    .map(({ providerId, uid }) => `${providerId}:${uid}`);
  if (member.phone) identities.push(`phone:${member.phone}`);

  const histories = getTypedCollection<LoyaltyHistory>(services.firestore, 'loyaltyHistory');
  return [...new Set(identities)].map((identity) =>
    histories.doc(createKeyedHash(services, 'loyaltyHistory', identity)),
  );
}

/** Reads what deleted accounts with any of the member's identities left behind. */
export async function readLoyaltyHistories(
  services: ServerServices,
  member: MemberIdentity,
): Promise<LoyaltyHistory[]> {
  const references = await listHistoryReferences(services, member);
  const histories = await Promise.all(references.map((reference) => readDocument(reference)));
  return histories.filter((history) => history !== undefined);
}

/** Returns 330 days after the start of the member's latest birthday voucher, if they have one. */
export async function readNextBirthdayVoucherAt(
  services: ServerServices,
  userId: string,
  transaction?: Transaction,
): Promise<Date | undefined> {
  const query = getUnparsedVouchers(services)
    .where('userId', '==', userId)
    .where('source', '==', 'birthday')
    .limit(MAX_BIRTHDAY_VOUCHER_COUNT);
  const { docs } = await (transaction?.get(query) ?? query.get());
  const vouchers = keepValid(docs.map((snapshot) => parseVoucher(snapshot.data())));
  if (vouchers.length === 0) return undefined;
  const latestStart = new Date(Math.max(...vouchers.map(({ validFrom }) => validFrom.getTime())));
  return addMilliseconds(latestStart, MIN_DAYS_BETWEEN_BIRTHDAY_VOUCHERS * DAY_MS);
}

/** Must run before the member's vouchers and Auth user are deleted, since it reads both. */
export async function rememberLoyaltyHistory(
  services: ServerServices,
  member: Member,
): Promise<void> {
  const nextBirthdayVoucherAt = await readNextBirthdayVoucherAt(services, member.id);
  if (!member.referredBy && !nextBirthdayVoucherAt) return;

  // The merge skips undefined fields, which keeps what an earlier account recorded.
  const history: LoyaltyHistory = {
    wasReferred: member.referredBy ? true : undefined,
    nextBirthdayVoucherAt,
  };
  const references = await listHistoryReferences(services, member);
  await Promise.all(references.map((reference) => reference.set(history, { merge: true })));
}
