import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { DocumentFields } from '@/domain/common/documents';
import type { FieldProblem } from '@/domain/common/parsing';
import { readActiveMember } from '@/functions/src/common/access';
import type { Trigger } from '@/functions/src/common/feature';
import { getTypedCollection, readDocument } from '@/functions/src/common/firestore';
import { changeBalance } from '@/functions/src/loyalty/ledger';
import type { ServerServices } from '@/functions/src/services/types';

import { createProblem, truncateProblems } from './fieldProblems';
import { parseAdjustment } from './parseAdjustment';

type Outcome =
  { status: 'applied'; balanceAfter: number } | { status: 'refused'; problems: FieldProblem[] };

function createRefusal(field: string, value: unknown, fix: string): Outcome {
  return { status: 'refused', problems: [createProblem(field, value, fix)] };
}

async function adjustBalance(
  services: ServerServices,
  transaction: Transaction,
  fields: DocumentFields,
): Promise<Outcome> {
  const result = parseAdjustment(fields);
  if (!result.isValid) return { status: 'refused', problems: truncateProblems(result.problems) };
  const { userId, account, amount, note } = result.value;

  const member = await readActiveMember(services, userId, transaction);
  if (!member) {
    return createRefusal('userId', userId, 'Use the ID of an open account in users.');
  }
  const balance = member[account];
  if (!Number.isSafeInteger(balance)) {
    return createRefusal('account', account, `Restore the member's ${account} to a whole number.`);
  }
  if (balance + amount < 0) {
    return createRefusal('amount', amount, `Deduct at most the balance, which is ${balance}.`);
  }
  changeBalance(services, transaction, member, { account, amount, note, reason: 'adjustment' });
  return { status: 'applied', balanceAfter: balance + amount };
}

/** The outcome is final, so that a redelivered event cannot apply a refused adjustment later. */
export const applyAdjustment: Trigger = {
  collection: 'adjustments',
  event: 'created',
  async run(services, { id }) {
    const reference = getTypedCollection<DocumentFields>(services.firestore, 'adjustments').doc(id);
    await services.firestore.runTransaction(async (transaction) => {
      const fields = await readDocument(reference, transaction);
      // `status` would not do: a copy made in the console has the outcome of its original.
      if (!fields || fields.processedId === id) return;

      transaction.update(reference, {
        balanceAfter: FieldValue.delete(),
        problems: FieldValue.delete(),
        ...(await adjustBalance(services, transaction, fields)),
        processedId: id,
        processedAt: services.clock.now(),
      });
    });
  },
};
