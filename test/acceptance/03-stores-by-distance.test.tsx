import { screen, waitFor } from '@testing-library/react-native';

import { press } from '@/test/support/app/actions';
import { createDevice, launchApp } from '@/test/support/app/launchApp';
import { findStoreCard, listStoreNames } from '@/test/support/app/storeList';
import { createStore } from '@/test/support/backend';

test('with location granted, stores sort nearest first with km to one decimal', async () => {
  // Each preset has a meridian of its own, far from every other store.
  const lng = process.env.EXPO_OS === 'ios' ? 107 : 108;
  await createStore({ name: `Far ${lng}`, lat: 4.5, lng });
  await createStore({ name: `Near ${lng}`, lat: 4.01, lng });
  const device = createDevice();
  device.location.position = { lat: 4, lng };
  await launchApp({ device });

  await press('Stores');

  await screen.findByText('Nearest to you');
  await waitFor(() => expect(listStoreNames().slice(0, 2)).toEqual([`Near ${lng}`, `Far ${lng}`]));
  expect(await findStoreCard(`Near ${lng}`)).toHaveTextContent(/1\.1 km/);
  expect(await findStoreCard(`Far ${lng}`)).toHaveTextContent(/55\.6 km/);
});
