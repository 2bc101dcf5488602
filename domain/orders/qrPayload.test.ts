import { createQrPayload, parseQrPayload } from './qrPayload';

it('encodes orderId:qrToken', () => {
  expect(createQrPayload({ id: 'order1', qrToken: 'abc' })).toBe('order1:abc');
});

it('ignores the whitespace that a scanner adds', () => {
  expect(parseQrPayload(' order1:abc\n')).toEqual({ orderId: 'order1', qrToken: 'abc' });
});

it.each(['', 'order1', 'order1:', 'a:b:c', 'users/1:abc', 'https://example.com'])(
  'rejects %j',
  (payload) => {
    expect(parseQrPayload(payload)).toBeNull();
  },
);
