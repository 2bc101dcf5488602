import { screen } from '@testing-library/react-native';

import type { Voucher } from '@/domain/loyalty/types';
import { enterText, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import { createCartLine, createMember, createStore, createVoucher } from '@/test/support/backend';

/** Opens the picker on a RM10 cart, for a member with 86 points and these vouchers. */
async function openPicker(voucherTerms: Partial<Voucher>[] = []) {
  const [member, store, line] = await Promise.all([
    createMember({ points: 86 }),
    createStore(),
    createCartLine(),
  ]);
  await Promise.all(voucherTerms.map((terms) => createVoucher({ ...terms, userId: member.id })));
  await launchApp({ user: member, storeId: store.id, cart: [line] });
  await screen.findByText(/more for Watermelon Cooler/);
  await press(/View cart/);
  await press(/^Add a voucher or reward/);
  await screen.findAllByText(/^(Saves RM|Add RM|You have no vouchers)/);
}

async function applyCode(code: string) {
  await enterText('Voucher code', code);
  await press('Apply');
}

function findPlaceOrderButton(amountText: string) {
  return screen.findByRole('button', { name: `Place order, ${amountText}` });
}

test('lists what each voucher saves, best first', async () => {
  await openPicker([{ kind: 'percent', value: 10 }, { value: 500 }, { kind: 'freeItem' }]);
  const options = await screen.findAllByRole('radio', { name: /Saves RM/ });
  expect(options.map(({ props }) => /Saves RM[\d.]+/.exec(props.accessibilityLabel)?.[0])).toEqual([
    'Saves RM10.00',
    'Saves RM5.00',
    'Saves RM1.00',
  ]);
});

test('says why a voucher does not apply', async () => {
  await openPicker([{ minSpendSen: 2500 }]);
  expect(await screen.findByRole('radio', { name: /Add RM15\.00 more/ })).toBeDisabled();
});

test('says how many points a reward is short of', async () => {
  await openPicker();
  const name = /^Watermelon Cooler, You need 34 more points/;
  expect(await screen.findByRole('radio', { name })).toBeDisabled();
});

test('a picked voucher lowers the amount to pay', async () => {
  await openPicker([{ value: 500 }]);
  await press(/^RM5 off/, 'radio');
  expect(await findPlaceOrderButton('RM5.00')).toBeOnTheScreen();
});

test('a typed public code applies in any spelling', async () => {
  const { code } = await createVoucher({ value: 300 });
  await openPicker();
  await applyCode(` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  expect(await findPlaceOrderButton('RM7.00')).toBeOnTheScreen();
});

test('an expired code is explained beside the field', async () => {
  const { code } = await createVoucher({ validTo: new Date(Date.now() - 1000) });
  await openPicker();
  await applyCode(code);
  expect(await screen.findByText('This voucher has expired.')).toBeOnTheScreen();
});

test('a reward replaces the picked voucher', async () => {
  await openPicker([{ value: 500 }]);
  await press(/^RM5 off/, 'radio');
  await press(/^RM5 off/);

  await press(/^Calamansi Fizz/, 'radio');

  await screen.findByText(/for 80 points$/);
  expect(await findPlaceOrderButton('RM10.00')).toBeOnTheScreen();
});

test('a picked voucher can be removed', async () => {
  await openPicker([{ value: 500 }]);
  await press(/^RM5 off/, 'radio');
  await press(/^RM5 off/);

  await press('Order without it');

  expect(await findPlaceOrderButton('RM10.00')).toBeOnTheScreen();
});
