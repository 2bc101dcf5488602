import type { Transaction } from 'firebase-admin/firestore';

import { addMilliseconds, DAY_MS } from '@/domain/common/time';
import type { Voucher } from '@/domain/loyalty/types';
import { getCollection } from '@/functions/src/common/firestore';
import { generateCode } from '@/functions/src/common/hashing';
import { recordNotification } from '@/functions/src/notifications/recordNotification';
import type { ServerServices } from '@/functions/src/services/types';

const CODE_LENGTH = 10;

interface VoucherTerms extends Pick<Voucher, 'kind' | 'value' | 'source' | 'validFrom'> {
  validDayCount: number;
}

/** Creates a personal voucher with no minimum spend, and notifies its owner. */
export function issueVoucher(
  services: ServerServices,
  transaction: Transaction,
  userId: string,
  { validDayCount, ...terms }: VoucherTerms,
): void {
  const reference = getCollection(services.firestore, 'vouchers').doc();
  const code = generateCode(CODE_LENGTH);
  transaction.create(reference, {
    ...terms,
    id: reference.id,
    userId,
    code,
    normalizedCode: code,
    minSpendSen: 0,
    validTo: addMilliseconds(terms.validFrom, validDayCount * DAY_MS),
  });
  recordNotification(services, transaction, userId, {
    kind: 'voucherIssued',
    voucherId: reference.id,
    source: terms.source,
  });
}
