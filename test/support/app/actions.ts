import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for an enabled control on the visible screen, and presses it. */
export async function press(name: string | RegExp, role = 'button', view = screen): Promise<void> {
  await userEvent.press(await view.findByRole(role, { name, disabled: false }));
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
