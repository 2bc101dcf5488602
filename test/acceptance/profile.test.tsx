import { fireEvent, screen } from '@testing-library/react-native';

import type { Member } from '@/domain/accounts/types';
import { enterText, openTab, press } from '@/test/support/app/actions';
import { createDevice, launchApp } from '@/test/support/app/launchApp';
import { chooseBirthday } from '@/test/support/app/signInActions';
import { createMember, readDocument } from '@/test/support/backend';
import { waitUntil } from '@/test/support/waitUntil';

async function openProfile(overrides?: Partial<Member>, device = createDevice()) {
  const user = await createMember(overrides);
  const app = await launchApp({ user, device });
  await openTab('Profile');
  return { ...app, readMember: () => readDocument('users', user.id) };
}

async function saveDetails() {
  await press('Save');
  await screen.findByText('Your details are saved.');
}

describe('personal details', () => {
  test('a new name appears in Profile', async () => {
    await openProfile();
    await press('Edit profile');

    await enterText('Your name', '  Aina   Sofea ');
    await saveDetails();

    expect(await screen.findByRole('heading', { name: 'Aina Sofea' })).toBeOnTheScreen();
  });

  test('dietary preferences are saved', async () => {
    const { readMember } = await openProfile({ dietaryPrefs: ['vegan'] });
    await press('Edit profile');

    await press('Vegan', 'checkbox');
    await press('Dairy-free', 'checkbox');
    await saveDetails();

    expect(await readMember()).toMatchObject({ dietaryPrefs: ['dairy-free'] });
  });

  test('an edited birthday is locked, with the date of the next edit', async () => {
    await openProfile({ birthday: '1996-03-12' });
    await press('Edit profile');
    await chooseBirthday('20', 'April', '1996');
    await saveDetails();

    await press('Edit profile');

    expect(
      await screen.findByText(/change your birthday again on \d+ \w+ \d{4}/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Birthday, 20 April 1996' })).toBeDisabled();
  });

  test('going back asks before it discards a change', async () => {
    await openProfile({ name: 'Aina Rahman' });
    await press('Edit profile');
    await enterText('Your name', 'Aina Sofea');

    await press('Back');
    await press('Discard changes');

    expect(await screen.findByRole('heading', { name: 'Aina Rahman' })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test.each([
    ['Use my location', 'locationEnabled'],
    ['Order updates', 'pushOrders'],
    ['Offers', 'pushPromos'],
  ] as const)('"%s" changes only %s', async (name, field) => {
    const settings = { locationEnabled: true, pushOrders: true, pushPromos: true };
    const { readMember } = await openProfile(settings);

    fireEvent(await screen.findByRole('switch', { name }), 'valueChange', false);

    await waitUntil(async () => (await readMember())?.[field] === false);
    expect(await readMember()).toMatchObject({ ...settings, [field]: false });
  });

  test.each(['location', 'push'] as const)(
    'a denied %s permission leads to Settings',
    async (name) => {
      const device = createDevice();
      device[name].permission.state = 'denied';
      await openProfile({}, device);

      await press('Open Settings');

      expect(device.links.settingsOpenCount).toBe(1);
    },
  );

  test('the switches are disabled offline', async () => {
    const { device } = await openProfile();

    device.connectivity.setConnected(false);

    expect(await screen.findAllByRole('switch', { disabled: true })).toHaveLength(3);
  });

  test('the chosen language survives a restart', async () => {
    const { restart } = await openProfile();
    await press('Language, English');
    await press('Bahasa Melayu', 'radio');
    await screen.findByText('Butiran peribadi');

    await restart();

    expect(await screen.findByRole('tab', { name: 'Profil' })).toBeOnTheScreen();
  });
});
