import type { Transaction } from 'firebase-admin/firestore';

import { documentIdSchema } from '@/domain/common/api';
import type { FieldProblem } from '@/domain/common/parsing';
import type { Reward, Voucher } from '@/domain/loyalty/types';
import { findVoucherByCode } from '@/functions/src/loyalty/voucherLookup';
import type { ServerServices } from '@/functions/src/services/types';

import { createProblem } from './fieldProblems';

/** Finds the faults of a parsed document that only other documents reveal. */
export type ReferenceCheck<T> = (
  services: ServerServices,
  transaction: Transaction,
  document: T,
) => Promise<FieldProblem[]>;

interface Reference {
  field: string;
  collectionName: 'menuItems' | 'users';
  id: string;
}

async function checkReference(
  { firestore }: ServerServices,
  { field, collectionName, id }: Reference,
  transaction?: Transaction,
): Promise<FieldProblem[]> {
  if (documentIdSchema.isValidSync(id)) {
    const target = firestore.collection(collectionName).doc(id);
    if ((await (transaction?.get(target) ?? target.get())).exists) return [];
  }
  return [createProblem(field, id, `Use the ID of a document in ${collectionName}.`)];
}

async function checkUniqueCode(
  services: ServerServices,
  { id, userId, code }: Voucher,
): Promise<FieldProblem[]> {
  const codeOwner = await findVoucherByCode(services, userId, code);
  if (!codeOwner || codeOwner.id === id) return [];
  return [createProblem('code', code, `vouchers/${codeOwner.id} has this code. Use another.`)];
}

export const checkRewardReferences: ReferenceCheck<Reward> = (services, transaction, reward) =>
  checkReference(
    services,
    { field: 'grantsItemId', collectionName: 'menuItems', id: reward.grantsItemId },
    transaction,
  );

export const checkVoucherReferences: ReferenceCheck<Voucher> = async (
  services,
  transaction,
  voucher,
) => {
  const { userId, eligibleItemIds = [] } = voucher;
  const problemLists = await Promise.all([
    checkUniqueCode(services, voucher),
    // Read outside the transaction, so that it locks no member who is ordering.
    userId
      ? checkReference(services, { field: 'userId', collectionName: 'users', id: userId })
      : [],
    ...eligibleItemIds.map((id, index) =>
      checkReference(
        services,
        { field: `eligibleItemIds[${index}]`, collectionName: 'menuItems', id },
        transaction,
      ),
    ),
  ]);
  return problemLists.flat();
};
