import { FieldValue } from 'firebase-admin/firestore';

import { getBirthdayMonthDay } from '@/domain/accounts/birthday';
import type { DocumentFields } from '@/domain/common/documents';
import { isIsoDate } from '@/domain/common/time';
import type { Trigger } from '@/functions/src/common/feature';
import { getTypedCollection, readDocument } from '@/functions/src/common/firestore';

function getExpectedMonthDay({ birthday }: DocumentFields): string | undefined {
  const isDate = typeof birthday === 'string' && isIsoDate(birthday);
  return isDate ? getBirthdayMonthDay(birthday) : undefined;
}

/** Updates `birthdayMonthDay` after the operator edits `birthday` in the console. */
export const syncBirthdayMonthDay: Trigger = {
  collection: 'users',
  event: 'written',
  async run({ firestore }, { id, after }) {
    if (!after || after.birthdayMonthDay === getExpectedMonthDay(after)) return;
    const reference = getTypedCollection<DocumentFields>(firestore, 'users').doc(id);
    await firestore.runTransaction(async (transaction) => {
      // Events arrive in any order, so `after` may be outdated.
      const user = await readDocument(reference, transaction);
      if (!user) return;
      const birthdayMonthDay = getExpectedMonthDay(user) ?? FieldValue.delete();
      transaction.update(reference, { birthdayMonthDay });
    });
  },
};
