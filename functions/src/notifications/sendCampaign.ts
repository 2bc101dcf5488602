import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import type { Trigger } from '@/functions/src/common/feature';
import { getCollection, getTypedCollection, readDocument } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { parseCampaignText } from './campaignText';
import { recordNotification } from './recordNotification';

export const CAMPAIGN_PAGE_SIZE = 200;

/** The progress fields of a `campaigns` document. The operator writes its text and `paused`. */
interface Campaign {
  status?: 'invalid' | 'sending' | 'paused' | 'sent';
  problem?: string;
  /** The last member of the last completed page. */
  lastUserId?: string;
  recipientCount?: number;
}

function isDue({ status }: { status?: unknown }): boolean {
  return !status || status === 'sending' || status === 'invalid';
}

async function readMemberPage(
  { firestore }: ServerServices,
  lastUserId?: string,
): Promise<Member[]> {
  const query = getCollection(firestore, 'users')
    .where('pushPromos', '==', true)
    .orderBy(FieldPath.documentId())
    .limit(CAMPAIGN_PAGE_SIZE);
  const { docs } = await (lastUserId ? query.startAfter(lastUserId) : query).get();
  return docs.map((snapshot) => snapshot.data());
}

/**
 * Notifies one page of opted-in members. The page and its cursor commit together, and that write
 * runs the trigger again for the next page.
 */
export const sendCampaign: Trigger = {
  collection: 'campaigns',
  event: 'written',
  async run(services, { id, after }) {
    if (!after || !isDue(after)) return;
    const reference = getTypedCollection<Campaign>(services.firestore, 'campaigns').doc(id);

    await services.firestore.runTransaction(async (transaction) => {
      const campaign = await readDocument(reference, transaction);
      if (!campaign || !isDue(campaign) || campaign.lastUserId !== after.lastUserId) return;

      const parsed = parseCampaignText(campaign);
      if ('problem' in parsed) {
        const isReported = campaign.status === 'invalid' && campaign.problem === parsed.problem;
        if (!isReported) transaction.update(reference, { status: 'invalid', ...parsed });
        return;
      }

      // Read outside the transaction, so that a campaign locks no member who is ordering.
      const members = await readMemberPage(services, campaign.lastUserId);
      const recipients = members.filter((member) => !member.deletionRequestedAt);
      for (const recipient of recipients) {
        recordNotification(services, transaction, recipient.id, { kind: 'offer', ...parsed });
      }
      transaction.update(reference, {
        status: members.length < CAMPAIGN_PAGE_SIZE ? 'sent' : 'sending',
        problem: FieldValue.delete(),
        lastUserId: members.at(-1)?.id,
        recipientCount: FieldValue.increment(recipients.length),
      });
    });
  },
};
