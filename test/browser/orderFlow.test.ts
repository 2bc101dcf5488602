import { createQrPayload } from '@/domain/orders/qrPayload';
import {
  createStaff,
  createStore,
  generatePhoneNumber,
  listDocuments,
  listPaymentIntents,
  readSignInCode,
} from '@/test/support/backend';
import { openPhone, type Phone } from '@/test/support/browser/phone';
import { startPreview, type Preview } from '@/test/support/browser/preview';
import { addCleanup, runCleanups } from '@/test/support/cleanups';

/** Covers Metro's first bundle. */
const TIMEOUT_MS = 600_000;

// As in the acceptance tests, the Firestore emulator can break a listener's stream under load.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

let preview: Preview;

beforeAll(async () => {
  preview = await startPreview();
}, TIMEOUT_MS);

afterAll(async () => {
  await runCleanups();
  await preview.stop();
});

async function addCustomizedDrink(phone: Phone) {
  await phone.openTab('Menu');
  await phone.enterText('Search drinks or ingredients', 'cameron greens');
  await phone.press(/^Cameron Greens,/);
  await phone.press(/^M /, 'radio');
  await phone.press('Increase Chia seeds');
  await phone.press('Increase Chia seeds');
  await phone.press('Add to cart, RM16.00');
}

async function signUpByPhone(phone: Phone) {
  const phoneNumber = generatePhoneNumber();
  await phone.enterText('Mobile number', phoneNumber.replace('+60', ''));
  await phone.press('Send code');
  await phone.enterText('Six-digit code', await readSignInCode(phoneNumber));
  await phone.enterText('Your name', 'Nur Alia');
  await phone.press('Create account');
}

async function approvePayment(phone: Phone) {
  const button = phone.page
    .frameLocator('iframe')
    .getByRole('button', { name: 'Approve payment', disabled: false });
  // Playwright's click inside a frame needs `Symbol.dispose`, which Jest's sandbox lacks on Node 20.
  await button.press('Enter');
}

async function scanCode(phone: Phone, qrPayload: string) {
  await phone.press('Scan pickup');
  await phone.page.waitForFunction(() => petik.camera.viewfinder.isActive);
  await phone.page.evaluate((payload) => petik.camera.scan(payload), qrPayload);
}

test(
  'a guest orders, signs in, pays and collects while staff work on a second phone',
  async () => {
    // The store is open 24 hours, so the test passes at any time.
    const store = await createStore();
    const customer = await openPhone(preview, { storeId: store.id });
    addCleanup(customer.close);
    const staff = await openPhone(preview, { user: await createStaff(store.id) });
    addCleanup(staff.close);

    await addCustomizedDrink(customer);
    await customer.press(/^View cart/);
    await customer.press('Checkout');
    await signUpByPhone(customer);
    await customer.press('Place order, RM16.00');
    await approvePayment(customer);
    await customer.waitForText('Order received');

    await staff.press(/^Start preparing/);
    await customer.waitForText('Blending your order');
    await staff.press(/^Preparing,/, 'tab');
    await staff.press(/^Mark ready/);
    await customer.waitForText('Ready for you!');

    const [order] = await listDocuments('orders', 'storeId', store.id);
    await scanCode(staff, createQrPayload(order));
    await staff.waitForText('Scan next');
    await customer.waitForText('+16 points');

    expect(await listPaymentIntents(order.id)).toMatchObject([{ captured_amount: 16 }]);
    expect([...customer.consoleErrors, ...staff.consoleErrors]).toEqual([]);
  },
  TIMEOUT_MS,
);
