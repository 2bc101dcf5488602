import { documentIdSchema } from '@/domain/common/api';
import type { DocumentFields } from '@/domain/common/documents';
import { getValidValue } from '@/domain/common/parsing';
import { parseVoucher } from '@/domain/loyalty/parseVoucher';
import { isVoucherActive } from '@/domain/loyalty/vouchers';
import { readActiveMember } from '@/functions/src/common/access';
import type { Trigger } from '@/functions/src/common/feature';
import { readDocument } from '@/functions/src/common/firestore';
import { recordNotification } from '@/functions/src/notifications/recordNotification';

import { getUnparsedVouchers } from './voucherLookup';

/** Covers promotional vouchers only, because `issueVoucher` notifies of the other sources. */
function findUnnotifiedOwnerId(fields: DocumentFields | undefined, now: Date): string | undefined {
  const voucher = fields && getValidValue(parseVoucher(fields));
  if (voucher?.source !== 'promo' || !isVoucherActive(voucher, now)) return undefined;
  const { userId } = voucher;
  return userId !== fields?.notifiedUserId && documentIdSchema.isValidSync(userId)
    ? userId
    : undefined;
}

/** Notifies a member, once, of a personal voucher that the operator created for them. */
export const notifyVoucherOwner: Trigger = {
  collection: 'vouchers',
  event: 'written',
  async run(services, { id, after }) {
    const now = services.clock.now();
    if (!findUnnotifiedOwnerId(after, now)) return;
    const reference = getUnparsedVouchers(services).doc(id);

    await services.firestore.runTransaction(async (transaction) => {
      const ownerId = findUnnotifiedOwnerId(await readDocument(reference, transaction), now);
      if (!ownerId || !(await readActiveMember(services, ownerId))) return;
      transaction.update(reference, { notifiedUserId: ownerId });
      recordNotification(services, transaction, ownerId, {
        kind: 'voucherIssued',
        voucherId: id,
        source: 'promo',
      });
    });
  },
};
