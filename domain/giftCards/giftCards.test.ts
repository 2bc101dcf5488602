import { formatGiftCode, getGiftCardStage, isSentAsGift, mergeGiftCards } from './giftCards';
import type { GiftCard } from './types';

function buildCard(overrides: Partial<GiftCard> = {}): GiftCard {
  return {
    id: 'card',
    code: 'ABCDEFGHJKLM2345',
    amountSen: 5000,
    buyerId: 'buyer',
    status: 'issued',
    ...overrides,
  };
}

test('formatGiftCode groups the code in fours', () => {
  expect(formatGiftCode('ABCDEFGHJKLM2345')).toBe('ABCD-EFGH-JKLM-2345');
});

test.each<[Partial<GiftCard>, boolean]>([
  [{}, false],
  [{ recipientPhone: '+60123456789' }, true],
  [{ isGift: true }, true],
])('isSentAsGift of %j is %s', (fields, isGift) => {
  expect(isSentAsGift(buildCard(fields))).toBe(isGift);
});

test.each<[Partial<GiftCard>, string, string]>([
  [{ status: 'pendingPayment' }, 'buyer', 'unpaid'],
  [{}, 'buyer', 'toShare'],
  [{ recipientId: 'friend' }, 'buyer', 'delivered'],
  [{ recipientId: 'friend' }, 'friend', 'toRedeem'],
  [{ status: 'redeemed', redeemedBy: 'friend' }, 'friend', 'credited'],
  [{ status: 'redeemed', redeemedBy: 'friend' }, 'buyer', 'redeemedByOther'],
])('the stage of %j for %s is %s', (fields, memberId, expectedStage) => {
  expect(getGiftCardStage(buildCard(fields), memberId)).toBe(expectedStage);
});

describe('mergeGiftCards', () => {
  const redeemedCard = buildCard({ status: 'redeemed' });

  test('lists unredeemed cards first, newest first, including one without a date', () => {
    const undatedCard = buildCard({ id: 'undated' });
    const newCard = buildCard({ id: 'new', createdAt: new Date('2027-01-01') });
    expect(mergeGiftCards([undatedCard, newCard], [redeemedCard])).toEqual([
      newCard,
      undatedCard,
      redeemedCard,
    ]);
  });

  test('lists a card that is in both lists once, as redeemed', () => {
    expect(mergeGiftCards([buildCard()], [redeemedCard])).toEqual([redeemedCard]);
  });
});
