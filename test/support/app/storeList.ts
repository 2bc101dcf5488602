import { screen, within } from '@testing-library/react-native';

/** The names on the store cards that are rendered, top to bottom. */
export function listStoreNames(): string[] {
  // FlashList recycles its cells, so their order in the tree is not their order on screen.
  const getTop = (element) => element.props.style?.top ?? getTop(element.parent);
  return screen
    .queryAllByTestId('store-card')
    .sort((first, second) => getTop(first) - getTop(second))
    .map((card) => within(card).getAllByText(/./)[0].props.children);
}

export async function findStoreCard(name: string) {
  await screen.findByRole('button', { name: `Order here: ${name}` });
  return screen.getAllByTestId('store-card').find((card) => within(card).queryByText(name));
}
