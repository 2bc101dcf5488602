import { isFinalStatus, isTransitionAllowed, ORDER_TRANSITIONS } from './transitions';

it.each(['collected', 'failed', 'cancelled'] as const)('%s is final', (status) => {
  expect(isFinalStatus(status)).toBe(true);
});

it('leaves every other status a way forward', () => {
  const statuses = ['pendingPayment', 'paid', 'preparing', 'ready'] as const;

  expect(statuses.filter(isFinalStatus)).toEqual([]);
});

it('lets a member do nothing but cancel a paid order', () => {
  const memberTransitions = ORDER_TRANSITIONS.filter(({ actors }) => actors.includes('member'));

  expect(memberTransitions).toMatchObject([{ from: 'paid', to: 'cancelled' }]);
});

it.each([
  ['pendingPayment', 'paid'],
  ['paid', 'ready'],
  ['preparing', 'collected'],
  ['ready', 'cancelled'],
] as const)('does not let staff move an order from %s to %s', (from, to) => {
  expect(isTransitionAllowed(from, to, 'staff')).toBe(false);
});
