import { AggregateField, type Transaction } from 'firebase-admin/firestore';

import type { Member } from '@/domain/accounts/types';
import { getCollection, readDocument, readPages } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { readMatches } from './dayRecords';
import { LEDGER_ACCOUNTS } from './ledgerChecks';
import { runCheck, type Mismatch } from './mismatches';
import { sumField } from './sums';

async function compareWithLedger(
  { firestore }: ServerServices,
  member: Member,
  transaction?: Transaction,
): Promise<Mismatch[]> {
  const mismatchLists = LEDGER_ACCOUNTS.map(async (account): Promise<Mismatch[]> => {
    const query = getCollection(firestore, 'ledgerEntries')
      .where('userId', '==', member.id)
      .where('account', '==', account)
      .aggregate({ sum: AggregateField.sum('amount') });
    const { sum } = (await (transaction?.get(query) ?? query.get())).data();
    if (member[account] === sum && sum >= 0) return [];
    const detail = `${account} is ${JSON.stringify(member[account])}, and the ledger sums to ${sum}.`;
    return [{ kind: 'balanceMismatch', subject: `users/${member.id}`, detail }];
  });
  return (await Promise.all(mismatchLists)).flat();
}

async function checkBalances(services: ServerServices, member: Member): Promise<Mismatch[]> {
  if ((await compareWithLedger(services, member)).length === 0) return [];

  // The member may have ordered since their page was read, so compare again at one instant.
  const reference = getCollection(services.firestore, 'users').doc(member.id);
  return services.firestore.runTransaction(
    async (transaction) => {
      const currentMember = await readDocument(reference, transaction);
      return currentMember ? compareWithLedger(services, currentMember, transaction) : [];
    },
    { readOnly: true },
  );
}

async function scanMembers(services: ServerServices) {
  const mismatches: Mismatch[] = [];
  let memberBalanceSen = 0;
  for await (const page of readPages(getCollection(services.firestore, 'users'))) {
    const members = page.map((snapshot) => snapshot.data());
    const mismatchLists = await Promise.all(
      members.map((member) =>
        runCheck(`users/${member.id}`, () => checkBalances(services, member)),
      ),
    );
    mismatches.push(...mismatchLists.flat());
    memberBalanceSen += sumField(members, 'giftBalanceSen');
  }
  return { mismatches, memberBalanceSen };
}

/** The part of a report that describes the time of the run, not the report's day. */
export async function readCurrentState(services: ServerServices) {
  const { firestore } = services;
  const [{ mismatches, memberBalanceSen }, unredeemedCards, closedStores] = await Promise.all([
    scanMembers(services),
    readMatches(getCollection(firestore, 'giftCards').where('status', '==', 'issued')),
    readMatches(getCollection(firestore, 'stores').where('closedToday', '==', true)),
  ]);
  const unredeemedSen = sumField(unredeemedCards, 'amountSen');

  return {
    mismatches,
    giftCardLiability: {
      unredeemedSen,
      memberBalanceSen,
      totalSen: unredeemedSen + memberBalanceSen,
    },
    closedTodayStoreIds: closedStores.map(({ id }) => String(id)),
  };
}

export type CurrentState = Awaited<ReturnType<typeof readCurrentState>>;
