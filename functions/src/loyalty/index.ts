import type { ServerFeature } from '@/functions/src/common/feature';

import { issueBirthdayVouchers } from './birthdayVouchers';
import { lookUpVoucher } from './lookUpVoucher';
import { syncVoucherCode } from './syncVoucherCode';

export const loyaltyFeature: ServerFeature = {
  callables: { lookUpVoucher },
  triggers: { syncVoucherCode },
  jobs: { issueBirthdayVouchers },
};
