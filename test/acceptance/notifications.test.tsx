import { fireEvent, screen } from '@testing-library/react-native';

import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import type { NotificationEvent } from '@/domain/notifications/types';
import { press } from '@/test/support/app/actions';
import { createDevice, launchApp } from '@/test/support/app/launchApp';
import { createMember } from '@/test/support/backend';
import { createNotification, createTicket, replyToTicket } from '@/test/support/backend/messaging';

const UNREAD_BELL = 'Notifications, unread';

function createOffer(title: string): NotificationEvent {
  return { kind: 'offer', text: { en: { title, body: '20% off every mango drink.' } } };
}

it('marks the bell when a notification arrives', async () => {
  const member = await createMember();
  await launchApp({ user: member });
  await screen.findByRole('button', { name: 'Notifications' });

  await createNotification(member, createOffer('Mango week'));

  expect(await screen.findByRole('button', { name: UNREAD_BELL })).toBeOnTheScreen();
});

it('clears the bell after the list has been viewed', async () => {
  const member = await createMember();
  await createNotification(member, createOffer('Mango week'));
  await createNotification(member, createOffer('Guava week'));
  await launchApp({ user: member });

  await press(UNREAD_BELL);
  await screen.findByText('Mango week');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

it('opens what a notification refers to', async () => {
  const member = await createMember();
  await replyToTicket(await createTicket(member), 'Yes, we cater.');
  await launchApp({ user: member });

  await press(UNREAD_BELL);
  await press(/Petik Support replied/);

  expect(await screen.findByText('Yes, we cater.')).toBeOnTheScreen();
});

it('loads older notifications at the end of the list', async () => {
  const member = await createMember();
  const createAgedOffer = (_: unknown, index: number) =>
    createNotification(member, createOffer(`Offer ${index + 1}`), {
      pushStatus: 'sent',
      createdAt: addMilliseconds(new Date(), -index * MINUTE_MS),
    });
  await Promise.all(Array.from({ length: 21 }, createAgedOffer));
  await launchApp({ user: member });
  await press(UNREAD_BELL);

  fireEvent.scroll(await screen.findByText('Offer 1'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 1500 },
      contentSize: { height: 2000 },
      layoutMeasurement: { height: 844 },
    },
  });

  expect(await screen.findByText('Offer 21')).toBeOnTheScreen();
});

it('leads to Settings when pushes were refused', async () => {
  const member = await createMember();
  await createNotification(member, createOffer('Mango week'));
  const device = createDevice();
  device.push.permission.state = 'denied';
  const openSettings = jest.spyOn(device.links, 'openSettings');
  await launchApp({ user: member, device });

  await press(UNREAD_BELL);
  await press('Open Settings');

  expect(openSettings).toHaveBeenCalled();
});
