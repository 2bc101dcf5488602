import { accountsFeature } from './accounts';
import { giftCardsFeature } from './giftCards';
import { loyaltyFeature } from './loyalty';
import { notificationsFeature } from './notifications';
import { operationsFeature } from './operations';
import { ordersFeature } from './orders';
import { paymentsFeature } from './payments';
import { staffFeature } from './staff';
import { supportFeature } from './support';
import type { ServerFeature } from './common/feature';

const FEATURES = [
  accountsFeature,
  giftCardsFeature,
  loyaltyFeature,
  notificationsFeature,
  operationsFeature,
  ordersFeature,
  paymentsFeature,
  staffFeature,
  supportFeature,
];

function mergeFeatures<Kind extends keyof ServerFeature>(
  kind: Kind,
): Required<ServerFeature>[Kind] {
  return Object.assign({}, ...FEATURES.map((feature) => feature[kind]));
}

export const callables = mergeFeatures('callables');
export const triggers = mergeFeatures('triggers');
export const jobs = mergeFeatures('jobs');
export const endpoints = mergeFeatures('endpoints');
