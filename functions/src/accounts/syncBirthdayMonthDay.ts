import { FieldValue } from 'firebase-admin/firestore';

import { getBirthdayMonthDay } from '@/domain/accounts/birthday';
import type { DocumentFields } from '@/domain/common/documents';
import { getMalaysianDate, isIsoDate, type IsoDate } from '@/domain/common/time';
import type { Trigger } from '@/functions/src/common/feature';
import { getTypedCollection, readDocument } from '@/functions/src/common/firestore';

function parseBirthday(value: unknown): IsoDate | undefined {
  const date = value instanceof Date ? getMalaysianDate(value) : String(value).trim();
  return isIsoDate(date) ? date : undefined;
}

/** Returns the fields that are out of date, or undefined if there are none. */
function getBirthdayUpdate(user: DocumentFields) {
  const birthday = parseBirthday(user.birthday);
  if (!birthday) {
    return user.birthdayMonthDay ? { birthdayMonthDay: FieldValue.delete() } : undefined;
  }
  const birthdayMonthDay = getBirthdayMonthDay(birthday);
  const isCurrent = user.birthday === birthday && user.birthdayMonthDay === birthdayMonthDay;
  return isCurrent ? undefined : { birthday, birthdayMonthDay };
}

/** After the operator edits `birthday`, stores it as `YYYY-MM-DD` and updates `birthdayMonthDay`. */
export const syncBirthdayMonthDay: Trigger = {
  collection: 'users',
  event: 'written',
  async run({ firestore }, { id, after }) {
    if (!after || !getBirthdayUpdate(after)) return;
    const reference = getTypedCollection<DocumentFields>(firestore, 'users').doc(id);
    await firestore.runTransaction(async (transaction) => {
      // Events arrive in any order, so `after` may be outdated.
      const user = await readDocument(reference, transaction);
      const update = user && getBirthdayUpdate(user);
      if (update) transaction.update(reference, update);
    });
  },
};
