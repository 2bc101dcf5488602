import type { ServerFeature } from '@/functions/src/common/feature';

import { cancelSignUp } from './cancelSignUp';
import { createProfile } from './createProfile';
import { deleteRequestedAccounts } from './deleteRequestedAccounts';
import { linkPhone } from './linkPhone';
import { requestCode } from './requestCode';
import { requestDeletion } from './requestDeletion';
import { setBirthday } from './setBirthday';
import { syncBirthdayMonthDay } from './syncBirthdayMonthDay';
import { syncStaffClaims } from './syncStaffClaims';
import { verifyCode } from './verifyCode';

export const accountsFeature: ServerFeature = {
  callables: {
    requestCode,
    verifyCode,
    createProfile,
    cancelSignUp,
    setBirthday,
    linkPhone,
    requestDeletion,
  },
  triggers: { syncBirthdayMonthDay, syncStaffClaims },
  jobs: { deleteRequestedAccounts },
};
