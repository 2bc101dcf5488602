import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { waitUntil } from '@/test/support/waitUntil';

/** Waits for an enabled control on the visible screen, and presses it. */
export async function press(name: string | RegExp, role = 'button', view = screen): Promise<void> {
  const options = { name, disabled: false };
  // `findByRole` polls on an interval shorter than the query, which starves Firestore's stream.
  // After a timeout, `getByRole` throws the error that names the control.
  const control = await waitUntil(() => view.queryByRole(role, options)).catch(() =>
    view.getByRole(role, options),
  );
  await userEvent.press(control);
}

export function openTab(
  name: 'Home' | 'Menu' | 'Orders' | 'Rewards' | 'Profile',
  view = screen,
): Promise<void> {
  return press(new RegExp(`^${name}(,|$)`), 'tab', view);
}

/** Replaces the text of the field that has `label`. */
export async function enterText(
  label: string | RegExp,
  text: string,
  view = screen,
): Promise<void> {
  const fields = await view.findAllByLabelText(label);
  fireEvent.changeText(
    fields.find(({ type }) => type === 'TextInput'),
    text,
  );
}
