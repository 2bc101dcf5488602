import type { Query } from 'firebase-admin/firestore';

import { getValidValue } from '@/domain/common/parsing';
import { parseReward } from '@/domain/loyalty/parseReward';
import { parseVoucher } from '@/domain/loyalty/parseVoucher';
import type { Reward, Voucher } from '@/domain/loyalty/types';
import { parseMenuItem } from '@/domain/menu/parseMenuItem';
import { parseStore } from '@/domain/stores/parseStore';
import type { DocumentChange, Trigger } from '@/functions/src/common/feature';
import { readPages } from '@/functions/src/common/firestore';
import type { ServerServices } from '@/functions/src/services/types';

import { checkRewardReferences, checkVoucherReferences } from './referenceChecks';
import { validateDocument, type Validator } from './validateDocument';

const REWARD_VALIDATOR: Validator<Reward> = {
  collectionName: 'rewards',
  parse: parseReward,
  checkReferences: checkRewardReferences,
};

const VOUCHER_VALIDATOR: Validator<Voucher> = {
  collectionName: 'vouchers',
  parse: parseVoucher,
  checkReferences: checkVoucherReferences,
};

/** A failure rejects, so that the trigger is retried. */
async function validateMatches<T>(
  services: ServerServices,
  validator: Validator<T>,
  query: Query,
  skippedId?: string,
) {
  for await (const page of readPages(query)) {
    for (const { id } of page) {
      if (id !== skippedId) await validateDocument(services, validator, id);
    }
  }
}

async function validateItemReferrers(services: ServerServices, change: DocumentChange) {
  // Only creation and deletion change whether the ID is known.
  if (change.before && change.after) return;
  const { firestore } = services;
  const rewards = firestore.collection('rewards').where('grantsItemId', '==', change.id);
  const vouchers = firestore
    .collection('vouchers')
    .where('eligibleItemIds', 'array-contains', change.id);
  await validateMatches(services, REWARD_VALIDATOR, rewards);
  await validateMatches(services, VOUCHER_VALIDATOR, vouchers);
}

/** Validates the vouchers that compete for the code that the voucher had, or has now. */
async function validateCodeSharers(
  services: ServerServices,
  { id, before, after }: DocumentChange,
) {
  for (const fields of [before, after]) {
    const voucher = fields && getValidValue(parseVoucher(fields));
    if (!voucher) continue;
    const sharers = services.firestore
      .collection('vouchers')
      .where('normalizedCode', '==', voucher.code);
    // A personal voucher competes only with its owner's other vouchers.
    const query = voucher.userId ? sharers.where('userId', '==', voucher.userId) : sharers;
    await validateMatches(services, VOUCHER_VALIDATOR, query, id);
  }
}

function createValidationTrigger<T>(
  validator: Validator<T>,
  validateDependents?: Trigger['run'],
): Trigger {
  return {
    collection: validator.collectionName,
    event: 'written',
    async run(services, change) {
      await validateDocument(services, validator, change.id);
      await validateDependents?.(services, change);
    },
  };
}

export const validationTriggers = {
  validateStore: createValidationTrigger({ collectionName: 'stores', parse: parseStore }),
  validateMenuItem: createValidationTrigger(
    { collectionName: 'menuItems', parse: parseMenuItem },
    validateItemReferrers,
  ),
  validateVoucher: createValidationTrigger(VOUCHER_VALIDATOR, validateCodeSharers),
  validateReward: createValidationTrigger(REWARD_VALIDATOR),
};
