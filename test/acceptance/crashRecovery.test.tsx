import { screen } from '@testing-library/react-native';

import { press } from '@/test/support/app/actions';
import { createDevice, launchApp } from '@/test/support/app/launchApp';

function CrashingMap(): never {
  throw new Error('StoreMap failed to render');
}

test('a screen that fails to render offers a way back to Home', async () => {
  await launchApp({ device: { ...createDevice(), StoreMap: CrashingMap } });
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});

  await press('Stores');
  await press('Start again');
  jest.mocked(console.error).mockClear();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
