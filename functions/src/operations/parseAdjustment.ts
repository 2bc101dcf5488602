import { documentIdSchema } from '@/domain/common/api';
import type { DocumentFields } from '@/domain/common/documents';
import { parseFields } from '@/domain/common/fieldReader';
import type { ParseResult } from '@/domain/common/parsing';
import type { LedgerAccount } from '@/domain/loyalty/types';

// These catch a mistyped amount. A larger correction takes several adjustments.
const MAX_AMOUNTS: Record<LedgerAccount, number> = { points: 10_000, giftBalanceSen: 100_000 };
const AMOUNT_UNITS: Record<LedgerAccount, string> = {
  points: ', in points',
  giftBalanceSen: ', in sen: RM12.00 is 1200',
};
const MAX_NOTE_LENGTH = 200;

/** The fields of an `adjustments` document that the operator writes. */
export interface Adjustment {
  userId: string;
  account: LedgerAccount;
  /** Signed: points or sen, according to `account`. */
  amount: number;
  /** The member reads it in their history. */
  note: string;
}

export function parseAdjustment(fields: DocumentFields): ParseResult<Adjustment> {
  return parseFields(fields, (reader) => {
    const userId = reader.readText('userId');
    const account = reader.readEnum('account', ['points', 'giftBalanceSen']);
    const maxAmount = MAX_AMOUNTS[account];
    const amount = reader.readInteger('amount', -maxAmount, maxAmount, AMOUNT_UNITS[account]);
    const note = reader.readText('note');

    if (!documentIdSchema.isValidSync(userId)) {
      reader.report('userId', 'Use the ID of a document in users.');
    }
    if (amount === 0) reader.report('amount', 'Use an amount other than 0.');
    if (note.length > MAX_NOTE_LENGTH) {
      reader.report('note', `Use at most ${MAX_NOTE_LENGTH} characters.`);
    }
    return { userId, account, amount, note };
  });
}
