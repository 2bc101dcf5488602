import { createOrderServer, type OrderServer } from '@/test/support/orders/createOrderServer';

let server: OrderServer;
beforeEach(async () => {
  server = await createOrderServer();
});
afterEach(() => server.stop());

async function placeOrder() {
  const request = server.buildRequest({ paymentMethod: 'tng' });
  const { orderId, checkoutUrl = '' } = await server.call('placeOrder', server.member.id, request);
  return { orderId, checkoutUrl, clientSecret: server.getIntent(orderId).client_secret };
}

const fetchPage = async (url: string) => (await fetch(url)).text();

describe('paymentLauncher', () => {
  it('holds the client secret in the page and not in the URL', async () => {
    const { checkoutUrl, clientSecret } = await placeOrder();

    expect(checkoutUrl).not.toContain(clientSecret);
    expect(await fetchPage(checkoutUrl)).toContain(clientSecret);
  });

  it('offers the method that the member chose', async () => {
    const { checkoutUrl } = await placeOrder();

    expect(await fetchPage(checkoutUrl)).toContain('["tng"]');
  });

  it('is not cached', async () => {
    const response = await fetch((await placeOrder()).checkoutUrl);

    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  it('refuses the signature of another payment', async () => {
    const { orderId, checkoutUrl } = await placeOrder();

    const response = await fetch(checkoutUrl.replace(orderId, await server.placeOrder()));

    expect(response.status).toBe(404);
  });

  it('redirects to the return page once the payment has ended', async () => {
    const { orderId, checkoutUrl } = await placeOrder();
    await server.completePayment(orderId);

    expect((await fetch(checkoutUrl)).url).toContain('/paymentReturn');
  });

  it('offers a retry while Airwallex is down', async () => {
    const { checkoutUrl } = await placeOrder();
    server.airwallex.faults.inject('serverError');

    expect(await fetchPage(checkoutUrl)).toContain('Try again');
  });
});

describe('paymentReturn', () => {
  const fetchReturnPage = (query: string) =>
    fetchPage(`${server.functionsBaseUrl}/paymentReturn?${query}`);

  it.each([
    'paymentId=abc',
    'paymentId=abc&id=int_1',
    'paymentId=abc?id=int_1',
    'paymentId=abc"><b>',
  ])('links to the app for %s', async (query) => {
    expect(await fetchReturnPage(query)).toContain('href="petik://payment-return?paymentId=abc"');
  });

  it('is in English and Malay', async () => {
    expect(await fetchReturnPage('')).toMatch(/Back to Petik[^]*Kembali ke Petik/);
  });
});
