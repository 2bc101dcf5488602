import { addDaysToDate, getStartOfMalaysianDay, type IsoDate } from '@/domain/common/time';
import type { GiftCard } from '@/domain/giftCards/types';
import type { Referral, Reward, Voucher } from '@/domain/loyalty/types';

import { TEST_LOGINS } from './testLogins';

const { member, referrer, newMember } = TEST_LOGINS;

export const UNREDEEMED_GIFT_CODE = 'JUSSEGAR23456789';

export const REWARDS: Reward[] = [
  { grantsItemId: 'calamansi-fizz', name: 'Calamansi Fizz', pointsCost: 80 },
  { grantsItemId: 'watermelon-cooler', name: 'Watermelon Cooler', pointsCost: 120 },
  { grantsItemId: 'dragon-fruit-glow', name: 'Dragon Fruit Glow', pointsCost: 160 },
  { grantsItemId: 'mango-swirl', name: 'Mango Swirl', pointsCost: 180 },
  { grantsItemId: 'petik-tumbler', name: 'Petik Tumbler', pointsCost: 450 },
].map((reward) => ({ ...reward, id: `free-${reward.grantsItemId}`, active: true }));

export function getStartOfDayFrom(today: IsoDate, dayOffset: number): Date {
  return getStartOfMalaysianDay(addDaysToDate(today, dayOffset));
}

export function createVouchers(today: IsoDate): Voucher[] {
  const getValidity = (fromDayOffset: number, toDayOffset: number) => ({
    validFrom: getStartOfDayFrom(today, fromDayOffset),
    validTo: getStartOfDayFrom(today, toDayOffset),
  });
  const promo = { source: 'promo', ...getValidity(-7, 60) } as const;
  const referralReward = {
    source: 'referral',
    kind: 'fixedSen',
    value: 500,
    minSpendSen: 0,
    ...getValidity(-18, 12),
  } as const;

  return [
    { ...promo, id: 'segar10', code: 'SEGAR10', kind: 'percent', value: 10, minSpendSen: 0 },
    { ...promo, id: 'petik5', code: 'PETIK5', kind: 'fixedSen', value: 500, minSpendSen: 1500 },
    { ...referralReward, id: 'aina-referral', code: 'R7KM4XQ2PA', userId: member.id },
    { ...referralReward, id: 'mei-ling-referral', code: 'H3WD8NC5TE', userId: referrer.id },
    {
      id: 'aina-birthday',
      code: 'B9FJ6VZ3YS',
      userId: member.id,
      source: 'birthday',
      kind: 'freeItem',
      value: 1,
      minSpendSen: 0,
      ...getValidity(-2, 5),
    },
  ];
}

export function createReferrals(today: IsoDate): Referral[] {
  return [
    {
      id: member.id,
      referrerId: referrer.id,
      referredName: 'Aina',
      status: 'rewarded',
      createdAt: getStartOfDayFrom(today, -20),
    },
    {
      id: newMember.id,
      referrerId: member.id,
      referredName: 'Daniel',
      status: 'joined',
      createdAt: getStartOfDayFrom(today, -3),
    },
  ];
}

export function createGiftCards(today: IsoDate): { redeemed: GiftCard; unredeemed: GiftCard } {
  const sender = { buyerId: referrer.id, senderName: 'Mei Ling', isGift: true };
  return {
    redeemed: {
      ...sender,
      id: 'gift-for-aina',
      code: 'TAHN23456789ABCD',
      amountSen: 5000,
      message: 'Congratulations on the new job!',
      recipientPhone: member.phone,
      recipientId: member.id,
      redeemedBy: member.id,
      status: 'redeemed',
      createdAt: getStartOfDayFrom(today, -10),
      redeemedAt: getStartOfDayFrom(today, -9),
    },
    unredeemed: {
      ...sender,
      id: 'gift-unredeemed',
      code: UNREDEEMED_GIFT_CODE,
      amountSen: 2000,
      status: 'issued',
      createdAt: getStartOfDayFrom(today, -4),
    },
  };
}
