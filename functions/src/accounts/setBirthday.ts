import {
  getBirthdayMonthDay,
  getNextBirthdayEditAt,
  isValidBirthday,
} from '@/domain/accounts/birthday';
import { setBirthdaySchema } from '@/domain/accounts/schemas';
import { ApiFailure } from '@/domain/api';
import { requireMember } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { getCollection } from '@/functions/src/common/firestore';

/** Returns the user document's fields for `birthday`, or throws `invalidBirthday`. */
export function createBirthdayFields(birthday: string, now: Date) {
  if (!isValidBirthday(birthday, now)) throw new ApiFailure('invalidBirthday');
  return { birthday, birthdayMonthDay: getBirthdayMonthDay(birthday) };
}

export const setBirthday = defineCallable(setBirthdaySchema, async (services, caller, request) => {
  const now = services.clock.now();
  await services.firestore.runTransaction(async (transaction) => {
    const member = await requireMember(services, caller, transaction);
    const fields = createBirthdayFields(request.birthday, now);
    if (member.birthday === fields.birthday) return;

    const nextEditAt = getNextBirthdayEditAt(member, now);
    if (nextEditAt) {
      throw new ApiFailure('birthdayRecentlyEdited', { nextEditAt: nextEditAt.toISOString() });
    }
    transaction.update(getCollection(services.firestore, 'users').doc(member.id), {
      ...fields,
      // Setting the birthday for the first time is not an edit.
      birthdayEditedAt: member.birthday ? now : undefined,
    });
  });
  return {};
});
