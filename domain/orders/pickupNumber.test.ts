import { choosePickupNumber, PICKUP_NUMBER_COUNT } from './pickupNumber';

const getFirstIndex = () => 0;

function createOrders(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    pickupNumber: String(index + 1).padStart(3, '0'),
  }));
}

it('pads the number to three digits', () => {
  expect(choosePickupNumber([], () => 41)).toBe('042');
});

it('skips the numbers of active orders', () => {
  expect(choosePickupNumber(createOrders(PICKUP_NUMBER_COUNT - 1), getFirstIndex)).toBe('999');
});

it('repeats a number when none is free', () => {
  expect(choosePickupNumber(createOrders(PICKUP_NUMBER_COUNT), getFirstIndex)).toBe('001');
});
