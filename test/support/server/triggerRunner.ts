import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { readSnapshot } from '@/domain/common/documents';
import type { DocumentChange, Trigger } from '@/functions/src/common/feature';
import { triggers } from '@/functions/src/registry';
import type { ServerServices } from '@/functions/src/services/types';

const MAX_ROUND_COUNT = 20;

type SnapshotsById = Map<string, QueryDocumentSnapshot>;

interface TriggerEvent {
  trigger: Trigger;
  change: DocumentChange;
}

function getChanges(previous: SnapshotsById, current: SnapshotsById): DocumentChange[] {
  return [...new Set([...previous.keys(), ...current.keys()])].flatMap((id) => {
    const before = previous.get(id);
    const after = current.get(id);
    if (before && after?.updateTime.isEqual(before.updateTime)) return [];
    return [{ id, before: before && readSnapshot(before), after: after && readSnapshot(after) }];
  });
}

/**
 * Returns `runTriggers`, which stands in for Firestore's triggers by comparing each collection with
 * its state at the previous call. Several writes to a document between two calls are one change.
 */
export function createTriggerRunner(services: ServerServices) {
  const collectionNames = [...new Set(Object.values(triggers).map(({ collection }) => collection))];
  const snapshotsByCollection = new Map<string, SnapshotsById>();
  let failedEvents: TriggerEvent[] = [];

  async function readCollectionEvents(collectionName: string): Promise<TriggerEvent[]> {
    const { docs } = await services.firestore.collection(collectionName).get();
    const current = new Map(docs.map((snapshot) => [snapshot.id, snapshot]));
    const changes = getChanges(snapshotsByCollection.get(collectionName) ?? new Map(), current);
    snapshotsByCollection.set(collectionName, current);
    return changes.flatMap((change) =>
      Object.values(triggers)
        .filter(({ collection }) => collection === collectionName)
        .filter(({ event }) => event === 'written' || !change.before)
        .map((trigger) => ({ trigger, change })),
    );
  }

  async function readEvents(): Promise<TriggerEvent[]> {
    return (await Promise.all(collectionNames.map(readCollectionEvents))).flat();
  }

  /** Runs until no document changes. Rejects with the first failure, which the next call retries. */
  return async function runTriggers(): Promise<void> {
    const errors: unknown[] = [];
    let events = [...failedEvents, ...(await readEvents())];
    failedEvents = [];
    for (let roundCount = 0; events.length > 0; roundCount += 1) {
      if (roundCount === MAX_ROUND_COUNT) {
        throw new Error(`Triggers still change documents after ${MAX_ROUND_COUNT} rounds`);
      }
      for (const event of events) {
        await event.trigger.run(services, event.change).catch((error: unknown) => {
          errors.push(error);
          failedEvents.push(event);
        });
      }
      events = await readEvents();
    }
    if (errors.length > 0) throw errors[0];
  };
}
