import { normalizeCode } from '@/domain/common/codes';
import type { DocumentFields } from '@/domain/common/documents';
import { parseFields, type FieldReader } from '@/domain/common/fieldReader';
import type { ParseResult } from '@/domain/common/parsing';
import { DAY_MS } from '@/domain/common/time';

import type { Voucher } from './types';

function readValue(reader: FieldReader, kind: Voucher['kind']): number {
  switch (kind) {
    case 'percent':
      return reader.readInteger('value', 1, 100, ', the percentage');
    case 'fixedSen':
      return reader.readSen('value', 1);
    case 'freeItem':
      return 0;
  }
}

/** The result's `code` is normalized. A `validTo` given as a date includes that whole day. */
export function parseVoucher(fields: DocumentFields): ParseResult<Voucher> {
  return parseFields(fields, (reader) => {
    const kind = reader.readEnum('kind', ['percent', 'fixedSen', 'freeItem']);
    const validFrom = reader.readInstant('validFrom');
    const validTo = reader.readInstant('validTo', DAY_MS);
    if (validTo <= validFrom) reader.report('validTo', 'Use a time after validFrom.');
    const eligibleItemIds = reader.readTextList('eligibleItemIds');

    return {
      id: reader.readText('id'),
      userId: reader.readOptionalText('userId'),
      code: normalizeCode(reader.readText('code')),
      kind,
      value: readValue(reader, kind),
      minSpendSen: reader.has('minSpendSen') ? reader.readSen('minSpendSen') : 0,
      validFrom,
      validTo,
      eligibleItemIds: eligibleItemIds.length > 0 ? eligibleItemIds : undefined,
      totalLimit: reader.has('totalLimit')
        ? reader.readInteger('totalLimit', 0, 10_000_000)
        : undefined,
      usedOrderId: reader.readOptionalText('usedOrderId'),
      source: reader.has('source')
        ? reader.readEnum('source', ['promo', 'birthday', 'referral'])
        : 'promo',
    };
  });
}
