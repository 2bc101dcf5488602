import { fireEvent, screen } from '@testing-library/react-native';

import { useSaveCartLine } from '@/hooks/menu/useSaveCartLine';
import { openTab, press } from '@/test/support/app/actions';
import { launchApp } from '@/test/support/app/launchApp';

// Each row's add button calls this hook once per render, so the calls count row renders.
jest.mock('@/hooks/menu/useSaveCartLine', () => ({
  useSaveCartLine: jest.fn(jest.requireActual('@/hooks/menu/useSaveCartLine').useSaveCartLine),
}));

test('adding to the cart re-renders one menu row', async () => {
  await launchApp();
  await openTab('Menu');
  await press('Smoothies', 'tab');
  const addButton = await screen.findByRole('button', { name: 'Add Mango Swirl to cart' });
  jest.mocked(useSaveCartLine).mockClear();

  fireEvent.press(addButton);

  expect(useSaveCartLine).toHaveBeenCalledTimes(1);
});
