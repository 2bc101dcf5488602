import { phoneVerificationSchema } from '@/domain/accounts/schemas';
import { ApiFailure } from '@/domain/api';
import { requireMember } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { getCollection } from '@/functions/src/common/firestore';

import { findAuthUser } from './authUsers';
import { deleteIncompleteSignUp } from './cancelSignUp';
import { getErrorCode } from './errorCode';
import { consumeSignInCode, requireMobileNumber } from './signInCodes';

export const linkPhone = defineCallable(
  phoneVerificationSchema,
  async (services, caller, request) => {
    const member = await requireMember(services, caller);
    const phoneNumber = requireMobileNumber(request.phone);
    if (member.phone === phoneNumber) return {};
    if (member.phone) throw new ApiFailure('phoneAlreadyLinked');

    // The code is checked first, so that only the number's holder learns that it has an account.
    await consumeSignInCode(services, phoneNumber, request.code);
    const owner = await findAuthUser(services, { phoneNumber });
    if (owner) await deleteIncompleteSignUp(services, owner.uid);

    try {
      await services.auth.updateUser(member.id, { phoneNumber });
    } catch (error) {
      const isInUse = getErrorCode(error) === 'auth/phone-number-already-exists';
      throw isInUse ? new ApiFailure('phoneInUse') : error;
    }
    await getCollection(services.firestore, 'users').doc(member.id).update({ phone: phoneNumber });
    return {};
  },
);
