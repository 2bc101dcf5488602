import type { ServerFeature } from '@/functions/src/common/feature';

import { issueBirthdayVouchers } from './birthdayVouchers';
import { lookUpVoucher } from './lookUpVoucher';
import { notifyVoucherOwner } from './notifyVoucherOwner';
import { syncVoucherCode } from './syncVoucherCode';

export const loyaltyFeature: ServerFeature = {
  callables: { lookUpVoucher },
  triggers: { syncVoucherCode, notifyVoucherOwner },
  jobs: { issueBirthdayVouchers },
};
