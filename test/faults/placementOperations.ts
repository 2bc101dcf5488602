import fc from 'fast-check';

import type { Member } from '@/domain/accounts/types';
import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import { GIFT_CARD_AMOUNTS_SEN } from '@/domain/giftCards/types';
import { MAX_PENDING_ORDER_COUNT, type PlaceOrderRequest } from '@/domain/orders/api';
import { listPickupSlots } from '@/domain/orders/pickupTime';
import { PAYMENT_METHODS } from '@/domain/payments/types';

import { defineOperation, findTarget, target } from './operation';
import { getOutcome, getPersonalCode, isLive, type Simulation } from './simulation';

const DRINK_SEN = 1600;
const DISCOUNTS_SEN = { none: 0, publicVoucher: 500, personalVoucher: 500, reward: 1200 };
type Discount = keyof typeof DISCOUNTS_SEN;

const memberId = fc.constantFrom('member-0', 'member-1', 'member-2');
const paymentMethod = fc.constantFrom(...PAYMENT_METHODS);
const isResponseLost = fc.constantFrom(false, false, false, true);

/** Restates the specification, so that the model does not share the server's arithmetic. */
function predictPaidSen(totalSen: number, giftBalanceSen: number): number {
  return giftBalanceSen >= totalSen ? 0 : Math.max(totalSen - giftBalanceSen, 200);
}

function getDiscountFields({ reward }: Simulation, userId: string, discount: Discount) {
  const fieldsByDiscount: Record<Discount, Pick<PlaceOrderRequest, 'voucherCode' | 'rewardId'>> = {
    none: {},
    publicVoucher: { voucherCode: 'PUBLIC' },
    personalVoucher: { voucherCode: getPersonalCode(userId) },
    reward: { rewardId: reward.id },
  };
  return fieldsByDiscount[discount];
}

function predictOutcomes(simulation: Simulation, member: Member, request: PlaceOrderRequest) {
  const liveOrders = simulation.orders.filter(
    (order) => order.userId === member.id && isLive(order),
  );
  const pendingCount = liveOrders.filter(({ status }) => status === 'pendingPayment').length;
  const usedCodes = liveOrders.map((order) => order.voucherCode);
  if (pendingCount >= MAX_PENDING_ORDER_COUNT) return ['tooManyPendingOrders'];
  if (request.voucherCode && usedCodes.includes(request.voucherCode)) return ['voucherUsed'];
  if (request.rewardId && member.points < simulation.reward.pointsCost) return ['notEnoughPoints'];
  return request.expectedPaidSen === 0 ? ['ok'] : ['ok', 'paymentUnavailable'];
}

/** Sends the request, a second time if its response is lost, and keeps it for the final replay. */
async function sendRequest(simulation: Simulation, send: () => Promise<unknown>, isLost: boolean) {
  const outcome = await getOutcome(send());
  if (outcome !== 'ok' && outcome !== 'paymentUnavailable') return outcome;
  simulation.replays.push(send);
  if (isLost) {
    simulation.faultCounts.lostResponse += 1;
    await getOutcome(send());
  }
  return outcome;
}

const placeOrder = defineOperation(
  { name: 'placeOrder', weight: 18 },
  fc.record({
    memberId,
    paymentMethod,
    isResponseLost,
    qty: fc.integer({ min: 1, max: 3 }),
    discount: fc.constantFrom<Discount>('none', 'publicVoucher', 'personalVoucher', 'reward'),
    pickupDelayMinutes: fc.constantFrom(0, 0, 20, 300),
  }),
  async (simulation, input) => {
    const { server } = simulation;
    const member = await server.readDocument('users', input.memberId);
    const totalSen = DRINK_SEN * input.qty - DISCOUNTS_SEN[input.discount];
    const earliestPickupAt = addMilliseconds(
      server.clock.now(),
      input.pickupDelayMinutes * MINUTE_MS,
    );
    const [slot] = input.pickupDelayMinutes ? listPickupSlots(server.store, earliestPickupAt) : [];
    const request = server.buildRequest({
      ...getDiscountFields(simulation, member.id, input.discount),
      requestId: simulation.createRequestId(),
      lines: [{ ...server.line, qty: input.qty }],
      paymentMethod: input.paymentMethod,
      expectedTotalSen: totalSen,
      expectedPaidSen: predictPaidSen(totalSen, member.giftBalanceSen),
      pickupAt: slot?.toISOString(),
    });

    const send = () => server.call('placeOrder', member.id, request);
    const outcome = await sendRequest(simulation, send, input.isResponseLost);

    expect(predictOutcomes(simulation, member, request)).toContain(outcome);
  },
);

const purchaseGiftCard = defineOperation(
  { name: 'purchaseGiftCard', weight: 4 },
  fc.record({
    memberId,
    paymentMethod,
    isResponseLost,
    amountSen: fc.constantFrom(GIFT_CARD_AMOUNTS_SEN[0], GIFT_CARD_AMOUNTS_SEN[1]),
    recipientPhone: fc.constantFrom(undefined, '+60123456780', '+60198765432'),
  }),
  async (simulation, { memberId, isResponseLost, ...purchase }) => {
    const request = { ...purchase, requestId: simulation.createRequestId() };

    const send = () => simulation.server.call('purchaseGiftCard', memberId, request);
    const outcome = await sendRequest(simulation, send, isResponseLost);

    expect(['ok', 'paymentUnavailable']).toContain(outcome);
  },
);

const redeemGiftCard = defineOperation(
  { name: 'redeemGiftCard', weight: 4 },
  fc.record({ memberId, target }),
  async ({ server, replays }, input) => {
    const cards = await server.readDocuments('giftCards');
    const card = findTarget(cards, input.target, ({ status }) => status === 'issued');
    if (!card) return;

    const send = () => server.call('redeemGiftCard', input.memberId, { code: card.code });
    const outcome = await getOutcome(send());

    expect(outcome).toBe(card.status === 'issued' ? 'ok' : 'giftCodeNotValid');
    if (outcome === 'ok') replays.push(send);
  },
);

export const placementOperations = [placeOrder, purchaseGiftCard, redeemGiftCard];
