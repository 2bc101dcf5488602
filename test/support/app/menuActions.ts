import { enterText, openTab, press } from './actions';

export async function searchMenu(query: string): Promise<void> {
  await openTab('Menu');
  await enterText('Search drinks or ingredients', query);
}

/** Searches first, because the virtualised menu renders only its first rows. */
export async function openMenuItem(name: string): Promise<void> {
  await searchMenu(name);
  await press(new RegExp(`^${name},`));
}
