import { FieldValue } from 'firebase-admin/firestore';

import { normalizeCode } from '@/domain/common/codes';
import type { DocumentFields } from '@/domain/common/documents';
import type { Trigger } from '@/functions/src/common/feature';
import { readDocument } from '@/functions/src/common/firestore';

import { getUnparsedVouchers } from './voucherLookup';

function getNormalizedCode({ code }: DocumentFields): string | undefined {
  return typeof code === 'string' ? normalizeCode(code) : undefined;
}

/** Updates `normalizedCode` after the operator edits `code`. */
export const syncVoucherCode: Trigger = {
  collection: 'vouchers',
  event: 'written',
  async run(services, { id, after }) {
    if (!after || after.normalizedCode === getNormalizedCode(after)) return;
    const reference = getUnparsedVouchers(services).doc(id);
    await services.firestore.runTransaction(async (transaction) => {
      // Events arrive in any order, so the stored document decides and not `after`.
      const voucher = await readDocument(reference, transaction);
      if (!voucher) return;
      const normalizedCode = getNormalizedCode(voucher) ?? FieldValue.delete();
      transaction.update(reference, { normalizedCode });
    });
  },
};
