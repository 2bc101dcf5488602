import { onCall } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '@/domain/api';
import type { ServerServices } from '@/functions/src/services/types';

/** The least that a callable with one read-write transaction can cost. `npm run bench` times it. */
export function createBenchmarkBaseline({ firestore }: ServerServices) {
  return onCall({ region: FUNCTIONS_REGION }, ({ data }) =>
    firestore.runTransaction(async (transaction) => {
      const reference = firestore.collection('storeQueues').doc(data.storeId);
      const orderCount = ((await transaction.get(reference)).get('orderCount') ?? 0) + 1;
      transaction.set(reference, { orderCount });
      return { orderCount };
    }),
  );
}
