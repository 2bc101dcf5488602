import { classifyUrl } from './classifyUrl';

it.each(['https://checkout.airwallex.com/#/pay', 'HTTPS://bank.example', 'about:blank'])(
  'loads %s in the page',
  (url) => {
    expect(classifyUrl(url)).toEqual({ kind: 'page' });
  },
);

it.each([
  'javascript:void(0)',
  'JavaScript:void(0)',
  ' javascript:void(0)',
  'file:///receipt.pdf',
  'content://media/1',
  '',
])('blocks %j', (url) => {
  expect(classifyUrl(url)).toEqual({ kind: 'blocked' });
});

it.each([
  'petik://payment-return',
  'petik://payment-return?paymentId=1',
  'petik://payment-return/?paymentId=1',
])('recognises the return link %s', (url) => {
  expect(classifyUrl(url)).toEqual({ kind: 'return' });
});

it('sends a wallet’s scheme to its app', () => {
  expect(classifyUrl('tngdwallet://pay?id=1')).toEqual({
    kind: 'externalApp',
    urls: ['tngdwallet://pay?id=1'],
  });
});

describe('an intent URL', () => {
  it.each([
    ['its scheme', 'scheme=mae;package=my.bank', ['mae://pay?id=1']],
    [
      'its scheme, then its fallback',
      'scheme=mae;S.browser_fallback_url=https%3A%2F%2Fbank.example%2F%3Fa%3D1%26b%3D2',
      ['mae://pay?id=1', 'https://bank.example/?a=1&b=2'],
    ],
    [
      'a fallback that is not percent-encoded',
      'S.browser_fallback_url=https://bank.example/?a=1&b=100%',
      ['https://bank.example/?a=1&b=100%'],
    ],
    ['nothing if it names only a package', 'package=my.bank', []],
    ['no blocked scheme', 'scheme=file;S.browser_fallback_url=javascript%3Avoid(0)', []],
  ])('opens %s', (_description, fields, expectedUrls) => {
    expect(classifyUrl(`intent://pay?id=1#Intent;${fields};end`)).toEqual({
      kind: 'externalApp',
      urls: expectedUrls,
    });
  });
});
