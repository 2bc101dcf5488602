import type { ItemSelection } from '@/domain/menu/types';

import { firestore } from './documents';

function getFavouritesCollection(member: { id: string }) {
  return firestore.collection(`users/${member.id}/favourites`);
}

/** Returns the path of the new document. */
export async function createFavourite(member: { id: string }, selection: ItemSelection) {
  const { itemId, sizeCode, choiceIds, addOns } = selection;
  const fields = { itemId, sizeCode, choiceIds, addOns, createdAt: new Date() };
  return (await getFavouritesCollection(member).add(fields)).path;
}

export async function listFavourites(member: { id: string }) {
  const { docs } = await getFavouritesCollection(member).get();
  return docs.map((snapshot) => snapshot.data());
}
