import { getInitials } from './name';

test.each([
  ['Aina Rahman', 'AR'],
  ['  siti  nur binti abdullah ', 'SA'],
  ['Priya', 'P'],
  ['𠮷田 太郎', '𠮷太'],
])('getInitials(%j) returns %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
