import type { Backend } from '@/services/backend/createBackend';
import type { Unsubscribe } from '@/services/device/types';

/**
 * The Firestore emulator never drops the listeners of a closed page. It queues their updates until
 * every other listener stalls, so a page stops its listeners before it closes.
 */
export function trackListeners({ database, ...backend }: Backend) {
  const unsubscribes = new Set<Unsubscribe>();
  let isStopped = false;

  function track(watch: () => Unsubscribe): Unsubscribe {
    const unsubscribe = isStopped ? () => {} : watch();
    unsubscribes.add(unsubscribe);
    return () => {
      unsubscribes.delete(unsubscribe);
      unsubscribe();
    };
  }

  const trackedBackend: Backend = {
    ...backend,
    database: {
      ...database,
      watchQuery: (source, listener) => track(() => database.watchQuery(source, listener)),
      watchDocument: (source, listener) => track(() => database.watchDocument(source, listener)),
    },
  };

  function stopListeners() {
    isStopped = true;
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  }

  return { backend: trackedBackend, stopListeners };
}
