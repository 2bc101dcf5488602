import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { requestDeletionSchema } from '@/domain/accounts/schemas';
import { ApiFailure } from '@/domain/api';
import { requireUid } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import { consumeRateLimit } from '@/functions/src/common/rateLimit';
import type { ServerServices } from '@/functions/src/services/types';

import { DELETION_REQUESTS } from './limits';

/** Apple requires the deletion to proceed even if its token cannot be revoked. */
async function revokeAppleToken(services: ServerServices, authorizationCode: string) {
  try {
    await services.appleTokenRevoker.revoke(authorizationCode);
  } catch (error) {
    logger.error('Revoking an Apple token failed', error);
  }
}

/** A repeated request keeps the first `deletionRequestedAt` and completes any missing step. */
export const requestDeletion = defineCallable(
  requestDeletionSchema,
  async (services, caller, { appleAuthorizationCode }) => {
    const reference = getCollection(services.firestore, 'users').doc(requireUid(caller));
    const member = await readDocument(reference);
    if (!member) throw new ApiFailure('profileRequired');
    await consumeRateLimit(services, DELETION_REQUESTS, member.id);

    await reference.update({
      deletionRequestedAt: member.deletionRequestedAt ?? services.clock.now(),
      pushToken: FieldValue.delete(),
      pushTokens: FieldValue.delete(),
    });
    await services.auth.updateUser(member.id, { disabled: true });
    await services.auth.revokeRefreshTokens(member.id);
    if (appleAuthorizationCode) await revokeAppleToken(services, appleAuthorizationCode);
    return {};
  },
);
