import { serializeVoucher } from '@/domain/loyalty/serializedVoucher';
import { voucherCodeSchema } from '@/domain/loyalty/voucherCodes';
import { requireMember } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';

import { findVoucherByCode, requireVoucher } from './voucherLookup';
import { assertVoucherUsable } from './voucherUsage';

export const lookUpVoucher = defineCallable(
  voucherCodeSchema,
  async (services, caller, { code }) => {
    const { id: userId } = await requireMember(services, caller);
    const match = await findVoucherByCode(services, userId, code);
    return services.firestore.runTransaction(
      async (transaction) => {
        const voucher = await requireVoucher(services, transaction, userId, match);
        await assertVoucherUsable(services, transaction, { voucher, userId });
        return { voucher: serializeVoucher(voucher) };
      },
      { readOnly: true },
    );
  },
);
