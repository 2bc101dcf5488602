import type { UserRecord } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import { keepValid } from '@/domain/common/parsing';
import { addMilliseconds, DAY_MS } from '@/domain/common/time';
import { MIN_DAYS_BETWEEN_BIRTHDAY_VOUCHERS } from '@/domain/loyalty/birthday';
import { parseVoucher } from '@/domain/loyalty/parseVoucher';
import { findAuthUser } from '@/functions/src/accounts/authUsers';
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

type SignInMethods = Partial<Pick<UserRecord, 'phoneNumber' | 'providerData'>>;

/** Returns one identity for the phone number and one per Apple or Google account. */
export function listIdentities({ phoneNumber, providerData = [] }: SignInMethods): string[] {
  const identities = providerData.map(({ providerId, uid }) => `${providerId}:${uid}`);
  if (phoneNumber) identities.push(`phone:${phoneNumber}`);
  return [...new Set(identities)];
}

/** Makes a request to Firebase Auth, so it must not be called inside a transaction. */
export async function fetchIdentities(services: ServerServices, member: Member): Promise<string[]> {
  const authUser = await findAuthUser(services, { uid: member.id });
  return listIdentities({ phoneNumber: member.phone, providerData: authUser?.providerData });
}

function getHistoryReference(services: ServerServices, identity: string) {
  const histories = getTypedCollection<LoyaltyHistory>(services.firestore, 'loyaltyHistory');
  return histories.doc(createKeyedHash(services, 'loyaltyHistory', identity));
}

/** Reads the histories of deleted accounts that had any of `identities`. */
export async function readLoyaltyHistories(
  services: ServerServices,
  identities: string[],
): Promise<LoyaltyHistory[]> {
  const histories = await Promise.all(
    identities.map((identity) => readDocument(getHistoryReference(services, identity))),
  );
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
export async function saveLoyaltyHistory(services: ServerServices, member: Member): Promise<void> {
  const nextBirthdayVoucherAt = await readNextBirthdayVoucherAt(services, member.id);
  if (!member.referredBy && !nextBirthdayVoucherAt) return;

  // The merge skips undefined fields, which keeps what an earlier account recorded.
  const history: LoyaltyHistory = {
    wasReferred: member.referredBy ? true : undefined,
    nextBirthdayVoucherAt,
  };
  for (const identity of await fetchIdentities(services, member)) {
    await getHistoryReference(services, identity).set(history, { merge: true });
  }
}
