import { screen } from '@testing-library/react-native';

import { openTab, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';

const SIGN_IN_ACTION = 'Send code';

test('a guest sees menu items without a sign-in prompt', async () => {
  await launchApp();

  await openTab('Menu');

  expect(
    await screen.findByRole('button', { name: /^Mango Swirl, from RM[\d.]+, \d+\skcal/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(SIGN_IN_ACTION)).toBeNull();
});

test('a guest sees stores without a sign-in prompt', async () => {
  await launchApp();

  await press('Stores');

  expect(await screen.findAllByRole('button', { name: /^Order here: Petik/ })).not.toHaveLength(0);
  expect(screen.queryByText(SIGN_IN_ACTION)).toBeNull();
});
