import type { Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import { ApiFailure } from '@/domain/api';
import { normalizeCode } from '@/domain/common/codes';
import { getFirstName } from '@/domain/loyalty/firstName';
import { REFERRAL_VOUCHER_SEN, REFERRAL_VOUCHER_VALID_DAYS } from '@/domain/loyalty/referrals';
import type { Referral } from '@/domain/loyalty/types';
import { listCodeSpellings } from '@/domain/loyalty/voucherCodes';
import { readActiveMember } from '@/functions/src/common/access';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { generateCode } from '@/functions/src/common/hashing';
import type { ServerServices } from '@/functions/src/services/types';

import { issueVoucher } from './issueVoucher';
import { listIdentities, readLoyaltyHistories } from './loyaltyHistory';

const REFERRAL_CODE_LENGTH = 8;

interface NewMember {
  userId: string;
  name: string;
  identities: string[];
  /** The code that the new member typed. */
  referralCode?: string;
}

export interface PreparedReferral {
  ownReferralCode: string;
  referredBy?: string;
  write(): void;
}

function getReferralReference({ firestore }: ServerServices, referredId: string) {
  return getCollection(firestore, 'referrals').doc(referredId);
}

function createReferral(
  { clock }: ServerServices,
  referred: Pick<Member, 'id' | 'name'>,
  referrerId: string,
): Referral {
  return {
    id: referred.id,
    referrerId,
    referredName: getFirstName(referred.name),
    status: 'joined',
    createdAt: clock.now(),
  };
}

async function findCodeOwner({ firestore }: ServerServices, code: string) {
  const members = getCollection(firestore, 'users');
  const { docs } = await members
    .where('referralCode', 'in', listCodeSpellings(code))
    .limit(1)
    .get();
  return docs[0]?.data();
}

async function generateUniqueCode(services: ServerServices): Promise<string> {
  const code = generateCode(REFERRAL_CODE_LENGTH);
  return (await findCodeOwner(services, code)) ? generateUniqueCode(services) : code;
}

async function wasReferredBeforeDeletion(
  services: ServerServices,
  identities: string[],
): Promise<boolean> {
  const histories = await readLoyaltyHistories(services, identities);
  return histories.some((history) => history.wasReferred);
}

async function hasCollectedOrder({ firestore }: ServerServices, userId: string): Promise<boolean> {
  const orders = getCollection(firestore, 'orders').where('userId', '==', userId);
  const { empty } = await orders.where('status', '==', 'collected').limit(1).get();
  return !empty;
}

/** Generates the new member's own code, and checks the code that they typed, if any. */
export async function prepareReferral(
  services: ServerServices,
  transaction: Transaction,
  { userId, name, identities, referralCode = '' }: NewMember,
): Promise<PreparedReferral> {
  const ownReferralCode = await generateUniqueCode(services);
  if (!normalizeCode(referralCode)) return { ownReferralCode, write: () => {} };

  const reference = getReferralReference(services, userId);
  const [referrer, existingReferral, wasReferred] = await Promise.all([
    findCodeOwner(services, referralCode),
    readDocument(reference, transaction),
    wasReferredBeforeDeletion(services, identities),
  ]);
  if (!referrer || referrer.deletionRequestedAt) throw new ApiFailure('referralCodeNotFound');
  if (referrer.id === userId) throw new ApiFailure('ownReferralCode');
  if (existingReferral || wasReferred) throw new ApiFailure('alreadyReferred');

  const referral = createReferral(services, { id: userId, name }, referrer.id);
  return {
    ownReferralCode,
    referredBy: referrer.id,
    write: () => transaction.create(reference, referral),
  };
}

/** Returns the function that rewards both members if `member` is collecting their first order. */
export async function prepareReferralReward(
  services: ServerServices,
  transaction: Transaction,
  member: Member,
): Promise<() => void> {
  const referrerId = member.referredBy;
  if (!referrerId) return () => {};
  const reference = getReferralReference(services, member.id);
  const referral = await readDocument(reference, transaction);
  if (referral?.status === 'rewarded' || (await hasCollectedOrder(services, member.id))) {
    return () => {};
  }

  const [referrer, wasReferred] = await Promise.all([
    readActiveMember(services, referrerId, transaction),
    // Checked again, because the member may have linked an earlier number since signing up.
    wasReferredBeforeDeletion(services, listIdentities({ phoneNumber: member.phone })),
  ]);
  if (wasReferred) return () => {};

  return () => {
    transaction.set(reference, {
      ...(referral ?? createReferral(services, member, referrerId)),
      status: 'rewarded',
    });
    for (const { id } of referrer ? [member, referrer] : [member]) {
      issueVoucher(services, transaction, id, {
        kind: 'fixedSen',
        value: REFERRAL_VOUCHER_SEN,
        source: 'referral',
        validFrom: services.clock.now(),
        validDayCount: REFERRAL_VOUCHER_VALID_DAYS,
      });
    }
  };
}
