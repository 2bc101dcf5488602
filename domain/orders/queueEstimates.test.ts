import { isOverdue, listQueue, reviseEstimate, type QueuedOrder } from './queueEstimates';

const parseTime = (time: string) => new Date(`2027-03-01T${time}:00+08:00`);

function createOrder(id: string, dueTime: string, fields: Partial<QueuedOrder> = {}): QueuedOrder {
  return { id, status: 'paid', prepMinutes: 10, dueAt: parseTime(dueTime), ...fields };
}

describe('listQueue', () => {
  const listQueueIds = (orders: QueuedOrder[]) =>
    listQueue(orders, parseTime('12:00')).map(({ id }) => id);

  it('orders waiting orders by due time', () => {
    expect(listQueueIds([createOrder('a', '11:59'), createOrder('b', '11:55')])).toEqual([
      'b',
      'a',
    ]);
  });

  it('puts an order that staff started out of turn first', () => {
    const orders = [createOrder('a', '11:55'), createOrder('b', '13:00', { status: 'preparing' })];

    expect(listQueueIds(orders)).toEqual(['b', 'a']);
  });

  it('omits orders that are ready or not yet due', () => {
    const orders = [createOrder('a', '11:55', { status: 'ready' }), createOrder('b', '12:01')];

    expect(listQueueIds(orders)).toEqual([]);
  });
});

describe('reviseEstimate', () => {
  const order = createOrder('a', '12:00', { ordersAhead: 3, readyEta: parseTime('12:16') });

  it('keeps the estimate while the queue does not move', () => {
    expect(reviseEstimate(order, 3, parseTime('12:05'))).toBeUndefined();
  });

  it('counts the remaining wait from now when the queue moves', () => {
    expect(reviseEstimate(order, 1, parseTime('12:02'))?.readyEta).toEqual(parseTime('12:14'));
  });

  it('replaces an estimate that has passed', () => {
    expect(reviseEstimate(order, 3, parseTime('12:17'))?.readyEta).toEqual(parseTime('12:33'));
  });
});

describe('isOverdue', () => {
  it('counts from the pickup time, not the due time', () => {
    const order = createOrder('a', '12:00', { pickupAt: parseTime('12:10') });

    expect(isOverdue(order, parseTime('15:05'))).toBe(false);
  });

  it('is false for an unpaid order', () => {
    expect(isOverdue({ id: 'a', status: 'pendingPayment' }, parseTime('23:00'))).toBe(false);
  });
});
