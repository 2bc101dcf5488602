import { normalizeCode } from './codes';

test.each([' segar 10 ', 'Segar-10', 'segar\u201310', '\u202aSEGAR10\u202c', 'SEGAR\u200b10'])(
  '%j is the code SEGAR10',
  (input) => expect(normalizeCode(input)).toBe('SEGAR10'),
);
