import { FieldValue } from 'firebase-admin/firestore';
import { boolean, number, object } from 'yup';

import { ApiFailure } from '@/domain/api';
import { documentIdSchema, emptyRequestSchema } from '@/domain/common/api';
import { addMilliseconds, MINUTE_MS } from '@/domain/common/time';
import { PAUSE_MINUTES } from '@/domain/staff/api';
import { requireStaff, type StaffMember } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { checkRateLimit, type RateLimit } from '@/functions/src/common/rateLimit';
import type { ServerServices } from '@/functions/src/services/types';

/** Every open app listens to the menu and the stores, so each change costs a read per app. */
export const STORE_CONTROL_LIMIT: RateLimit = {
  name: 'storeControl',
  maxCount: 100,
  windowMs: 10 * MINUTE_MS,
};

async function updateCatalogDocument(
  services: ServerServices,
  staff: StaffMember,
  path: string,
  fields: Record<string, FieldValue | Date>,
): Promise<void> {
  const reference = services.firestore.doc(path);
  if (!(await reference.get()).exists) throw new ApiFailure('notFound');
  await services.firestore.runTransaction(async (transaction) => {
    const countUse = await checkRateLimit(services, transaction, STORE_CONTROL_LIMIT, staff.id);
    countUse();
    transaction.update(reference, fields);
  });
}

export const setItemAvailability = defineCallable(
  object({ itemId: documentIdSchema.required(), isAvailable: boolean().required() }).noUnknown(),
  async (services, caller, { itemId, isAvailable }) => {
    const staff = await requireStaff(services, caller);
    await updateCatalogDocument(services, staff, `menuItems/${itemId}`, {
      unavailableStoreIds: isAvailable
        ? FieldValue.arrayRemove(staff.staffStoreId)
        : FieldValue.arrayUnion(staff.staffStoreId),
    });
    return {};
  },
);

export const pauseOrders = defineCallable(
  object({ minutes: number().oneOf(PAUSE_MINUTES).required() }).noUnknown(),
  async (services, caller, { minutes }) => {
    const staff = await requireStaff(services, caller);
    await updateCatalogDocument(services, staff, `stores/${staff.staffStoreId}`, {
      pausedUntil: addMilliseconds(services.clock.now(), minutes * MINUTE_MS),
    });
    return {};
  },
);

export const resumeOrders = defineCallable(emptyRequestSchema, async (services, caller) => {
  const staff = await requireStaff(services, caller);
  await updateCatalogDocument(services, staff, `stores/${staff.staffStoreId}`, {
    pausedUntil: FieldValue.delete(),
  });
  return {};
});
