import { FieldValue, Filter, type Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import { HOUR_MS } from '@/domain/common/time';
import { pushTokenRequestSchema } from '@/domain/notifications/api';
import {
  getPushTokens,
  isSameDevice,
  MAX_DEVICES_PER_MEMBER,
  parsePushToken,
} from '@/domain/notifications/pushToken';
import { requireMember, requireUid } from '@/functions/src/common/access';
import { defineCallable } from '@/functions/src/common/feature';
import { awaitChecks, getCollection, readDocument } from '@/functions/src/common/firestore';
import { checkRateLimit, type RateLimit } from '@/functions/src/common/rateLimit';
import type { ServerServices } from '@/functions/src/services/types';

const REGISTRATION_LIMIT: RateLimit = {
  name: 'registerPushToken',
  maxCount: 30,
  windowMs: HOUR_MS,
};

function getTokensWithout(member: Member, excludedTokens: string[]): string[] {
  return getPushTokens(member).filter(
    (token) => !excludedTokens.some((excludedToken) => isSameDevice(token, excludedToken)),
  );
}

function writePushTokens(
  { firestore }: ServerServices,
  transaction: Transaction,
  userId: string,
  tokens: string[],
): void {
  transaction.update(getCollection(firestore, 'users').doc(userId), {
    pushTokens: tokens,
    pushToken: tokens.at(-1) ?? FieldValue.delete(),
  });
}

async function readTokenHolders(
  { firestore }: ServerServices,
  transaction: Transaction,
  token: string,
): Promise<Member[]> {
  const holdsToken = Filter.or(
    Filter.where('pushTokens', 'array-contains', token),
    Filter.where('pushToken', 'in', [token, parsePushToken(token).deviceToken]),
  );
  const { docs } = await transaction.get(getCollection(firestore, 'users').where(holdsToken));
  return docs.map((snapshot) => snapshot.data());
}

export async function removePushTokens(
  services: ServerServices,
  userId: string,
  tokens: string[],
): Promise<void> {
  const reference = getCollection(services.firestore, 'users').doc(userId);
  await services.firestore.runTransaction(async (transaction) => {
    const member = await readDocument(reference, transaction);
    if (!member) return;
    const remainingTokens = getTokensWithout(member, tokens);
    if (remainingTokens.length === getPushTokens(member).length) return;
    writePushTokens(services, transaction, userId, remainingTokens);
  });
}

/** A device belongs to the last member who signed in on it, so other members lose its token. */
export const registerPushToken = defineCallable(
  pushTokenRequestSchema,
  async (services, caller, { token }) => {
    await services.firestore.runTransaction(async (transaction) => {
      const member = await requireMember(services, caller, transaction);
      const [countUse, holders] = await awaitChecks([
        checkRateLimit(services, transaction, REGISTRATION_LIMIT, member.id),
        readTokenHolders(services, transaction, token),
      ]);

      countUse();
      for (const holder of holders.filter(({ id }) => id !== member.id)) {
        writePushTokens(services, transaction, holder.id, getTokensWithout(holder, [token]));
      }
      const tokens = [...getTokensWithout(member, [token]), token].slice(-MAX_DEVICES_PER_MEMBER);
      writePushTokens(services, transaction, member.id, tokens);
    });
    return {};
  },
);

export const unregisterPushToken = defineCallable(
  pushTokenRequestSchema,
  async (services, caller, { token }) => {
    await removePushTokens(services, requireUid(caller), [token]);
    return {};
  },
);
