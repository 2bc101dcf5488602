import { getDevServerUrl, getFunctionsUrl } from '@/dev/common/addresses';
import { postJson } from '@/dev/common/postJson';
import { ApiFailure, type CallableName, type RequestOf, type ResponseOf } from '@/domain/api';
import { waitUntil } from '@/test/support/waitUntil';

/** The Functions emulator accepts an unsigned ID token. */
function createIdToken(userId: string): string {
  const encode = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encode({ alg: 'none', typ: 'JWT' })}.${encode({ sub: userId, user_id: userId })}.`;
}

/** Calls a function in the Functions emulator, as another phone would. */
export async function callAs<Name extends CallableName>(
  user: { id: string } | undefined,
  name: Name,
  data: RequestOf<Name>,
): Promise<ResponseOf<Name>> {
  const headers = user && { authorization: `Bearer ${createIdToken(user.id)}` };
  const response = await postJson(`${getFunctionsUrl()}/${name}`, { data }, headers);
  if (response.ok) return (await response.json()).result;
  const body = await response.text();
  if (!body.includes('"reason"')) throw new Error(`${name} answered ${response.status}: ${body}`);
  const { reason, ...params } = JSON.parse(body).error.details;
  throw new ApiFailure(reason, params);
}

async function readDevServer(path: string) {
  return (await fetch(`${getDevServerUrl()}/api/${path}`)).json();
}

export async function listPaymentIntents(paymentId: string) {
  const intents = await readDevServer('payment-intents');
  return intents.filter((intent) => intent.merchant_order_id === paymentId);
}

export async function listRefunds(paymentId: string) {
  const [intent] = await listPaymentIntents(paymentId);
  return (await readDevServer('refunds')).filter(
    (refund) => refund.payment_intent_id === intent.id,
  );
}

export async function listPushes(token: string) {
  return (await readDevServer('pushes')).filter((push) => push.token === token);
}

/** Returns the code in the latest SMS to `phone`. */
export async function readSignInCode(phone: string): Promise<string> {
  const message = await waitUntil(async () =>
    (await readDevServer('sms')).findLast(({ to }) => to.includes(phone.slice(1))),
  );
  return message.text.match(/\b\d{6}\b/)[0];
}

/** Submits what the hosted payment page would. The webhook follows on its own. */
export async function submitPayment(
  paymentId: string,
  outcome: 'succeeded' | 'declined' = 'succeeded',
) {
  const intent = await waitUntil(async () => (await listPaymentIntents(paymentId))[0]);
  const response = await postJson(
    `${getDevServerUrl()}/api/payment-intents/${intent.id}/attempts`,
    { outcome },
  );
  if (!response.ok)
    throw new Error(`The attempt on intent ${intent.id} answered ${response.status}`);
}
