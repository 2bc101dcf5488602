import type { Store } from '@/domain/stores/types';

import { estimateWaitMinutes, isValidPickupTime, listPickupSlots } from './pickupTime';

const STORE: Store = {
  id: 'bangsar',
  name: 'Petik Bangsar',
  address: 'Jalan Telawi 3',
  lat: 3.13,
  lng: 101.67,
  hours: [
    { dayOfWeek: 1, open: '08:00', close: '14:00' },
    { dayOfWeek: 1, open: '17:00', close: '22:00' },
  ],
  closedToday: false,
  timezone: 'Asia/Kuala_Lumpur',
  prepMinutes: 15,
};

const parseTime = (time: string) => new Date(`2027-03-01T${time}:00+08:00`);

describe('estimateWaitMinutes', () => {
  it('equals prepMinutes for an empty queue', () => {
    expect(estimateWaitMinutes(8, 0)).toBe(8);
  });

  it('grows with the queue', () => {
    expect(estimateWaitMinutes(8, 3)).toBe(14);
  });
});

describe('listPickupSlots', () => {
  it('starts after prepMinutes and ends with the current opening interval', () => {
    expect(listPickupSlots(STORE, parseTime('13:12'))).toEqual(
      ['13:30', '13:40', '13:50'].map(parseTime),
    );
  });

  it('is empty while the store is closed', () => {
    expect(listPickupSlots(STORE, parseTime('15:00'))).toEqual([]);
  });
});

describe('isValidPickupTime', () => {
  it('accepts every listed slot', () => {
    const now = parseTime('08:03');

    const slots = listPickupSlots(STORE, now);

    expect(slots.filter((slot) => isValidPickupTime(STORE, slot, now))).toEqual(slots);
  });

  it('accepts a slot that was listed a few minutes ago', () => {
    expect(isValidPickupTime(STORE, parseTime('12:20'), parseTime('12:12'))).toBe(true);
  });

  it.each([
    ['is in the past', '11:50'],
    ['leaves far less than prepMinutes', '12:00'],
    ['is between two slots', '12:35'],
    ['is at closing time', '14:00'],
    ['is in a later opening interval', '18:00'],
  ])('refuses a time that %s', (_description, time) => {
    expect(isValidPickupTime(STORE, parseTime(time), parseTime('11:58'))).toBe(false);
  });

  it('refuses a time more than a day ahead at a 24-hour store', () => {
    const hours = [0, 1, 2, 3, 4, 5, 6].map((dayOfWeek) => ({
      dayOfWeek,
      open: '00:00',
      close: '00:00',
    }));
    const pickupAt = new Date('2027-03-02T12:10:00+08:00');

    expect(isValidPickupTime({ ...STORE, hours }, pickupAt, parseTime('12:00'))).toBe(false);
  });
});
