import { calculateDistanceKm } from './distance';

test('one degree along the equator is 111.2 km', () => {
  expect(calculateDistanceKm({ lat: 0, lng: 100 }, { lat: 0, lng: 101 })).toBe(111.2);
});

test('a degree of longitude halves at latitude 60', () => {
  expect(calculateDistanceKm({ lat: 60, lng: 100 }, { lat: 60, lng: 101 })).toBe(55.6);
});

test('a point is 0 km from itself', () => {
  expect(calculateDistanceKm({ lat: 3.1, lng: 101.7 }, { lat: 3.1, lng: 101.7 })).toBe(0);
});
