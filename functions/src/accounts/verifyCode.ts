import { phoneVerificationSchema } from '@/domain/accounts/schemas';
import { ApiFailure } from '@/domain/api';
import { defineCallable } from '@/functions/src/common/feature';

import { findAuthUser } from './authUsers';
import { consumeSignInCode, requireMobileNumber } from './signInCodes';

export const verifyCode = defineCallable(
  phoneVerificationSchema,
  async (services, _caller, request) => {
    const phoneNumber = requireMobileNumber(request.phone);
    await consumeSignInCode(services, phoneNumber, request.code);

    const authUser =
      (await findAuthUser(services, { phoneNumber })) ??
      (await services.auth.createUser({ phoneNumber }));
    if (authUser.disabled) throw new ApiFailure('accountDisabled');
    return { customToken: await services.auth.createCustomToken(authUser.uid) };
  },
);
