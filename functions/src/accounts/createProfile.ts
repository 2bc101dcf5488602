import { normalizeName } from '@/domain/accounts/name';
import { newProfileSchema } from '@/domain/accounts/schemas';
import { ApiFailure } from '@/domain/api';
import { requireUid } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { consumeRateLimit } from '@/functions/src/common/rateLimit';
import { listIdentities } from '@/functions/src/loyalty/loyaltyHistory';
import { prepareReferral } from '@/functions/src/loyalty/referrals';

import { findAuthUser } from './authUsers';
import { REFERRAL_CODE_ATTEMPTS } from './limits';
import { createBirthdayFields } from './setBirthday';

/** A repeated request leaves the existing profile unchanged. */
export const createProfile = defineCallable(newProfileSchema, async (services, caller, request) => {
  const userId = requireUid(caller);
  const now = services.clock.now();
  const name = normalizeName(request.name);
  const birthdayFields = request.birthday ? createBirthdayFields(request.birthday, now) : {};
  const referralCode = request.referralCode?.trim();

  // An ID token stays valid for up to an hour after its Auth user is disabled or deleted.
  const authUser = await findAuthUser(services, { uid: userId });
  if (!authUser || authUser.disabled) throw new ApiFailure('accountDisabled');
  if (referralCode) await consumeRateLimit(services, REFERRAL_CODE_ATTEMPTS, userId);

  const newMember = { userId, name, referralCode, identities: listIdentities(authUser) };
  const reference = getCollection(services.firestore, 'users').doc(userId);
  await services.firestore.runTransaction(async (transaction) => {
    if (await readDocument(reference, transaction)) return;
    const referral = await prepareReferral(services, transaction, newMember);

    referral.write();
    transaction.create(reference, {
      id: userId,
      authId: userId,
      phone: authUser.phoneNumber,
      name,
      ...birthdayFields,
      dietaryPrefs: [],
      points: 0,
      giftBalanceSen: 0,
      referralCode: referral.ownReferralCode,
      referredBy: referral.referredBy,
      role: 'member',
      locationEnabled: true,
      pushOrders: true,
      pushPromos: false,
      language: request.language,
      createdAt: now,
    });
  });
  return {};
});
