import { DELETION_DEADLINE_DAY_COUNT } from '@/domain/accounts/deletion';
import type { Member } from '@/domain/accounts/types';
import { addMilliseconds, DAY_MS } from '@/domain/common/time';
import type { Job } from '@/functions/src/common/feature';
import { getCollection, processEachDocument } from '@/functions/src/common/firestore';
import { hasOpenPayment } from '@/functions/src/payments/openPayments';
import type { ServerServices } from '@/functions/src/services/types';

import { deleteMemberData } from './deleteMemberData';

// The job runs daily, so its last run before the deadline can be up to one day earlier.
const MAX_WAIT_MS = (DELETION_DEADLINE_DAY_COUNT - 1) * DAY_MS;

async function hasActiveOrder({ firestore }: ServerServices, userId: string): Promise<boolean> {
  const activeOrders = await getCollection(firestore, 'orders')
    .where('userId', '==', userId)
    .where('isActive', '==', true)
    .limit(1)
    .get();
  return !activeOrders.empty;
}

async function isDueForDeletion(services: ServerServices, member: Member): Promise<boolean> {
  const cutoff = addMilliseconds(services.clock.now(), -MAX_WAIT_MS);
  if (member.deletionRequestedAt && member.deletionRequestedAt <= cutoff) return true;
  const openChecks = await Promise.all([
    hasActiveOrder(services, member.id),
    hasOpenPayment(services, member.id),
  ]);
  return !openChecks.includes(true);
}

export const deleteRequestedAccounts: Job = {
  schedule: '0 3 * * *',
  async run(services) {
    const requests = getCollection(services.firestore, 'users')
      .where('deletionRequestedAt', '<=', services.clock.now())
      .orderBy('deletionRequestedAt');
    await processEachDocument(requests, async (member) => {
      if (await isDueForDeletion(services, member)) await deleteMemberData(services, member);
    });
  },
};
