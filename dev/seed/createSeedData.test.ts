import { existsSync } from 'node:fs';

import { parseMobileNumber } from '@/domain/accounts/phone';
import { parseReward } from '@/domain/loyalty/parseReward';
import { parseVoucher } from '@/domain/loyalty/parseVoucher';
import { parseMenuItem } from '@/domain/menu/parseMenuItem';
import { parseStore } from '@/domain/stores/parseStore';

import { createSeedData } from './createSeedData';
import { TEST_LOGINS } from './testLogins';

const seedData = createSeedData(new Date('2027-03-01T12:00:00+08:00'), 'https://example.com');

test.each([
  ['stores', parseStore],
  ['menuItems', parseMenuItem],
  ['vouchers', parseVoucher],
  ['rewards', parseReward],
] as const)('every document in %s is valid', (collectionName, parse) => {
  const results = seedData[collectionName].map((document) => parse({ ...document }));

  expect(results.filter(({ isValid }) => !isValid)).toEqual([]);
});

test('every menu item has an image', () => {
  expect(
    seedData.menuItems.filter(({ id }) => !existsSync(`${__dirname}/images/${id}.webp`)),
  ).toEqual([]);
});

test.each(Object.values(TEST_LOGINS))('$name has a valid mobile number', ({ phone }) => {
  expect(parseMobileNumber(phone)).toBe(phone);
});

test('the ledger gives the member 86 points and RM10', () => {
  expect(seedData.users.find(({ id }) => id === TEST_LOGINS.member.id)).toMatchObject({
    points: 86,
    giftBalanceSen: 1000,
  });
});
