import type { CallableName, FailureReason, RequestOf } from '@/domain/api';
import { addMilliseconds, HOUR_MS } from '@/domain/common/time';
import { createQrPayload } from '@/domain/orders/qrPayload';
import { receiveCode } from '@/test/functions/accounts/signInCodes';
import { buyGiftCard } from '@/test/functions/operations/reconciliationSteps';
import type { Role } from '@/test/support/access/roles';
import type { OrderServer } from '@/test/support/orders/createOrderServer';

export type Outcomes = Record<Role, FailureReason | 'ok'>;

interface CallableAccess<Name extends CallableName> {
  outcomes: Outcomes;
  /** A valid request about `server.member` and `server.store`. `phone` is an unused number. */
  createRequest(server: OrderServer, phone: string): RequestOf<Name> | Promise<RequestOf<Name>>;
}

const EVERYONE: Outcomes = {
  guest: 'ok',
  owner: 'ok',
  otherMember: 'ok',
  staff: 'ok',
  otherStaff: 'ok',
  revokedStaff: 'ok',
};
/** The callable acts on the caller's own account. */
const SIGNED_IN: Outcomes = { ...EVERYONE, guest: 'signInRequired' };
const OWNER_ONLY: Outcomes = {
  ...SIGNED_IN,
  otherMember: 'notFound',
  staff: 'notFound',
  otherStaff: 'notFound',
  revokedStaff: 'notFound',
};
/** The callable acts on the caller's own store. */
const ANY_STAFF: Outcomes = {
  ...SIGNED_IN,
  owner: 'staffOnly',
  otherMember: 'staffOnly',
  revokedStaff: 'staffOnly',
};
const STORE_STAFF: Outcomes = { ...ANY_STAFF, otherStaff: 'wrongStore' };

const createEmptyRequest = () => ({});
const createTokenRequest = () => ({ token: 'ios:token' });
const createPaymentRequest = async (server: OrderServer) => ({
  paymentId: await server.placeOrder(),
});
const createCodeRequest = async (server: OrderServer, phone: string) => ({
  phone,
  code: await receiveCode(server, phone),
});
const createTicketRequest = async (server: OrderServer) => ({
  requestId: server.buildRequest().requestId,
  topic: 'order' as const,
  text: 'My drink was warm.',
  orderId: await server.placeOrder(),
});

export const CALLABLE_ACCESS: { [Name in CallableName]: CallableAccess<Name> } = {
  requestCode: {
    outcomes: EVERYONE,
    createRequest: (_server, phone) => ({ phone, language: 'en' }),
  },
  verifyCode: { outcomes: EVERYONE, createRequest: createCodeRequest },
  createProfile: {
    outcomes: SIGNED_IN,
    createRequest: () => ({ name: 'Aina', birthday: '1996-01-01', referralCode: '' }),
  },
  cancelSignUp: { outcomes: SIGNED_IN, createRequest: createEmptyRequest },
  setBirthday: { outcomes: SIGNED_IN, createRequest: () => ({ birthday: '1996-01-01' }) },
  linkPhone: { outcomes: SIGNED_IN, createRequest: createCodeRequest },
  requestDeletion: { outcomes: SIGNED_IN, createRequest: () => ({ appleAuthorizationCode: 'a' }) },

  placeOrder: {
    outcomes: SIGNED_IN,
    createRequest: async (server) =>
      server.buildRequest({
        voucherCode: (await server.createVoucher()).code,
        expectedPaidSen: 1100,
      }),
  },
  findPlacedOrder: { outcomes: SIGNED_IN, createRequest: () => ({ requestId: 'first' }) },
  startOrderNow: {
    outcomes: OWNER_ONLY,
    async createRequest(server) {
      const pickupAt = addMilliseconds(server.clock.now(), HOUR_MS).toISOString();
      return { orderId: await server.placePaidOrder({ pickupAt }) };
    },
  },
  cancelOrder: {
    outcomes: { ...OWNER_ONLY, staff: 'ok', otherStaff: 'wrongStore' },
    createRequest: async (server) => ({
      orderId: await server.placePaidOrder(),
      reason: 'No milk',
    }),
  },
  advanceOrder: {
    outcomes: STORE_STAFF,
    createRequest: async (server) => ({
      orderId: await server.placePaidOrder(),
      expectedStatus: 'paid',
    }),
  },
  collectOrder: {
    outcomes: STORE_STAFF,
    createRequest: async (server) => ({
      qrPayload: createQrPayload(await server.readOrder(await server.placeReadyOrder())),
    }),
  },
  handOverOrder: {
    outcomes: STORE_STAFF,
    createRequest: async (server) => ({ orderId: await server.placeReadyOrder() }),
  },

  createPayment: {
    outcomes: OWNER_ONLY,
    createRequest: async (server) => ({ orderId: await server.placeOrder() }),
  },
  syncPayment: { outcomes: OWNER_ONLY, createRequest: createPaymentRequest },
  cancelPayment: { outcomes: OWNER_ONLY, createRequest: createPaymentRequest },

  lookUpVoucher: {
    outcomes: {
      ...SIGNED_IN,
      otherMember: 'voucherNotFound',
      staff: 'voucherNotFound',
      otherStaff: 'voucherNotFound',
      revokedStaff: 'voucherNotFound',
    },
    createRequest: async (server) => ({
      code: (await server.createVoucher({ userId: server.member.id })).code,
    }),
  },
  purchaseGiftCard: {
    outcomes: SIGNED_IN,
    createRequest: (_server, recipientPhone) => ({
      requestId: 'first',
      amountSen: 2000,
      paymentMethod: 'card',
      recipientPhone,
      message: 'Enjoy!',
    }),
  },
  redeemGiftCard: {
    outcomes: SIGNED_IN,
    createRequest: async (server, phone) => ({
      code: (await server.readDocument('giftCards', await buyGiftCard(server, phone))).code,
    }),
  },

  registerPushToken: { outcomes: SIGNED_IN, createRequest: createTokenRequest },
  unregisterPushToken: { outcomes: SIGNED_IN, createRequest: createTokenRequest },
  createSupportTicket: { outcomes: OWNER_ONLY, createRequest: createTicketRequest },
  sendSupportMessage: {
    outcomes: OWNER_ONLY,
    async createRequest(server) {
      const request = await createTicketRequest(server);
      const { ticketId } = await server.call('createSupportTicket', server.member.id, request);
      return { requestId: 'second', ticketId, text: 'Any news?' };
    },
  },

  setItemAvailability: {
    outcomes: ANY_STAFF,
    createRequest: (server) => ({ itemId: server.item.id, isAvailable: false }),
  },
  pauseOrders: { outcomes: ANY_STAFF, createRequest: () => ({ minutes: 10 }) },
  resumeOrders: { outcomes: ANY_STAFF, createRequest: createEmptyRequest },
};
