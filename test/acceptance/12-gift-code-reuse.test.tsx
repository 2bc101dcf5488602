import { screen } from '@testing-library/react-native';

import { enterText, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';
import { createMember, generatePhoneNumber, readDocument } from '@/test/support/backend';
import { createGiftCard } from '@/test/support/backend/giftCards';

async function redeemCode(code: string) {
  await enterText('Gift card code', code);
  await press('Add to my balance');
}

test('a code redeemed a second time is not valid and leaves the balance unchanged', async () => {
  const { code } = await createGiftCard(await createMember(), {
    recipientPhone: generatePhoneNumber(),
  });
  const member = await createMember();
  await launchApp({ user: member });
  await press('Gift cards');
  await press('Redeem', 'tab');
  await redeemCode(code);
  await screen.findByText('RM50.00 added to your balance');

  await redeemCode(code);

  expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Gift balance RM50.00' })).toBeOnTheScreen();
  expect(await readDocument('users', member.id)).toMatchObject({ giftBalanceSen: 5000 });
});
