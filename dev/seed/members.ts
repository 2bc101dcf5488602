import type { Member } from '@/domain/accounts/types';
import { addDaysToDate, type IsoDate } from '@/domain/common/time';

import { getStartOfDayFrom } from './loyalty';
import { ALWAYS_OPEN_STORE_ID } from './stores';
import { TEST_LOGINS } from './testLogins';

type Balances = Pick<Member, 'points' | 'giftBalanceSen'>;

/** `balances` are those of `TEST_LOGINS.member`. */
export function createMembers(today: IsoDate, balances: Balances): Member[] {
  const { member, referrer, newMember, sentralStaff, bangsarStaff } = TEST_LOGINS;
  const birthdayMonthDay = addDaysToDate(today, -2).slice(5);

  const createMember = (
    { id, name, phone }: Pick<Member, 'id' | 'name' | 'phone'>,
    fields: Partial<Member> & Pick<Member, 'referralCode'>,
  ): Member => ({
    id,
    authId: id,
    name,
    phone,
    dietaryPrefs: [],
    points: 0,
    giftBalanceSen: 0,
    role: 'member',
    locationEnabled: true,
    pushOrders: true,
    pushPromos: true,
    createdAt: getStartOfDayFrom(today, -20),
    ...fields,
  });

  return [
    createMember(member, {
      ...balances,
      referralCode: 'ARAHMAN7',
      referredBy: referrer.id,
      // A leap year, so that every month and day exists.
      birthday: `1996-${birthdayMonthDay}`,
      birthdayMonthDay,
    }),
    createMember(referrer, { referralCode: 'MLTAN288' }),
    createMember(newMember, { referralCode: 'DRAJ4567', referredBy: member.id }),
    createMember(sentralStaff, {
      referralCode: 'HFZ5K8QM',
      role: 'staff',
      staffStoreId: ALWAYS_OPEN_STORE_ID,
    }),
    createMember(bangsarStaff, {
      referralCode: 'PRY3N6WX',
      role: 'staff',
      staffStoreId: 'bangsar',
    }),
  ];
}
