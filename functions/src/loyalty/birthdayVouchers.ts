import type { Member } from '@/domain/accounts/types';
import { getMalaysianDate, getStartOfMalaysianDay, type IsoDate } from '@/domain/common/time';
import {
  BIRTHDAY_VOUCHER_VALID_DAYS,
  findDueVoucherDate,
  listDueMonthDays,
} from '@/domain/loyalty/birthday';
import { readActiveMember } from '@/functions/src/common/access';
import type { Job } from '@/functions/src/common/feature';
import { getCollection, processEachDocument } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { issueVoucher } from './issueVoucher';
import { fetchIdentities, readLoyaltyHistories, readNextBirthdayVoucherAt } from './loyaltyHistory';

async function issueBirthdayVoucher(services: ServerServices, member: Member, today: IsoDate) {
  const voucherDate = member.birthday && findDueVoucherDate(member.birthday, today);
  if (!voucherDate) return;
  const validFrom = getStartOfMalaysianDay(voucherDate);
  const isTooEarly = (earliestStart?: Date) =>
    earliestStart !== undefined && validFrom < earliestStart;

  // Six of a member's seven runs end here, without an Auth request or a transaction.
  if (isTooEarly(await readNextBirthdayVoucherAt(services, member.id))) return;
  const histories = await readLoyaltyHistories(services, await fetchIdentities(services, member));
  if (histories.some((history) => isTooEarly(history.nextBirthdayVoucherAt))) return;

  await services.firestore.runTransaction(async (transaction) => {
    const [activeMember, earliestStart] = await Promise.all([
      readActiveMember(services, member.id, transaction),
      readNextBirthdayVoucherAt(services, member.id, transaction),
    ]);
    if (!activeMember || isTooEarly(earliestStart)) return;
    issueVoucher(services, transaction, member.id, {
      kind: 'freeItem',
      value: 1,
      source: 'birthday',
      validFrom,
      validDayCount: BIRTHDAY_VOUCHER_VALID_DAYS,
    });
  });
}

/** Covers every birthday whose voucher is still valid, so a missed run is caught up. */
export const issueBirthdayVouchers: Job = {
  schedule: '0 0 * * *',
  async run(services) {
    const today = getMalaysianDate(services.clock.now());
    const members = getCollection(services.firestore, 'users');
    await processEachDocument(
      members.where('birthdayMonthDay', 'in', listDueMonthDays(today)),
      (member) => issueBirthdayVoucher(services, member, today),
    );
  },
};
