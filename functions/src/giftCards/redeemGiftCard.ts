import { object, string } from 'yup';

import { ApiFailure } from '@/domain/api';
import { MINUTE_MS } from '@/domain/common/time';
import { MAX_GIFT_INPUT_LENGTH } from '@/domain/giftCards/api';
import { listCodeSpellings } from '@/domain/loyalty/voucherCodes';
import { requireMember, requireUid } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { checkRateLimit, type RateLimit } from '@/functions/src/common/rateLimit';
import type { ServerServices } from '@/functions/src/services/types';

import { creditGiftCard } from './creditGiftCard';

const WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrongGiftCode',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

const requestSchema = object({ code: string().defined().max(MAX_GIFT_INPUT_LENGTH) }).noUnknown();

async function findCardReference({ firestore }: ServerServices, typedCode: string) {
  const cards = getCollection(firestore, 'giftCards');
  const { docs } = await cards.where('code', 'in', listCodeSpellings(typedCode)).limit(1).get();
  return docs[0]?.ref;
}

/** An unknown, unpaid and redeemed code get one answer, so that it reveals nothing about a card. */
export const redeemGiftCard = defineCallable(requestSchema, async (services, caller, { code }) => {
  const userId = requireUid(caller);
  const reference = await findCardReference(services, code);
  const redeemedCard = await services.firestore.runTransaction(async (transaction) => {
    const member = await requireMember(services, caller, transaction);
    const countWrongCode = await checkRateLimit(services, transaction, WRONG_CODE_LIMIT, userId);
    const card = reference && (await readDocument(reference, transaction));
    if (card?.status !== 'issued') {
      // Throwing here would roll the count back.
      countWrongCode();
      return undefined;
    }
    creditGiftCard(services, transaction, card, member);
    return card;
  });
  if (!redeemedCard) throw new ApiFailure('giftCodeNotValid');
  return { amountSen: redeemedCard.amountSen };
});
