import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { Member } from '@/domain/accounts/types';
import { getNotificationCategory, isPushEnabled } from '@/domain/notifications/category';
import { getPushTokens } from '@/domain/notifications/pushToken';
import type { MemberNotification } from '@/domain/notifications/types';
import { readActiveMember } from '@/functions/src/common/access';
import type { Trigger } from '@/functions/src/common/feature';
import { getCollection, readDocument } from '@/functions/src/common/firestore';
import type { PushResult } from '@/functions/src/services/push/types';
import type { ServerServices } from '@/functions/src/services/types';

import { createPushMessage, getTimeToLiveMs } from './pushMessage';
import { removePushTokens } from './pushTokens';

interface Delivery {
  notification: MemberNotification;
  member: Member;
  tokens: string[];
  claimedAt: Date;
}

function selectTokens(notification: MemberNotification, member: Member, now: Date): string[] {
  const { event, retryTokens } = notification;
  if (getTimeToLiveMs(notification, now) <= 0) return [];
  if (!isPushEnabled(getNotificationCategory(event), member)) return [];
  return getPushTokens(member).filter((token) => retryTokens?.includes(token) ?? true);
}

/** Marks the push as sent before it is, so that a concurrent run of the trigger sends nothing. */
function claimDelivery(services: ServerServices, id: string): Promise<Delivery | undefined> {
  const reference = getCollection(services.firestore, 'notifications').doc(id);
  return services.firestore.runTransaction(async (transaction) => {
    const notification = await readDocument(reference, transaction);
    if (notification?.pushStatus !== 'pending') return undefined;
    // Read outside the transaction, so that a push never holds a lock that an order waits for.
    const member = await readActiveMember(services, notification.userId);
    const claimedAt = services.clock.now();
    const tokens = member ? selectTokens(notification, member, claimedAt) : [];

    transaction.update(reference, {
      pushStatus: tokens.length > 0 ? 'sent' : 'skipped',
      retryTokens: FieldValue.delete(),
    });
    return member && tokens.length > 0 ? { notification, member, tokens, claimedAt } : undefined;
  });
}

async function sendPush(services: ServerServices, delivery: Delivery): Promise<PushResult> {
  const { notification, member, tokens, claimedAt } = delivery;
  try {
    const message = await createPushMessage(notification, claimedAt, member.language);
    return await services.pushSender.send(tokens, message);
  } catch (error) {
    logger.error(`Sending the push of notification ${notification.id} failed`, error);
    return { invalidTokens: [], failedTokens: tokens };
  }
}

/** Throws while a device is still to be reached, which makes Cloud Functions retry with backoff. */
export const pushNotification: Trigger = {
  collection: 'notifications',
  event: 'created',
  async run(services, { id }) {
    const delivery = await claimDelivery(services, id);
    if (!delivery) return;

    const { invalidTokens, failedTokens } = await sendPush(services, delivery);
    if (failedTokens.length > 0) {
      const reference = getCollection(services.firestore, 'notifications').doc(id);
      await reference.update({ pushStatus: 'pending', retryTokens: failedTokens });
    }
    if (invalidTokens.length > 0) {
      await removePushTokens(services, delivery.member.id, invalidTokens);
    }
    if (failedTokens.length > 0) {
      throw new Error(`The push of notification ${id} failed for ${failedTokens.length} device(s)`);
    }
  },
};
