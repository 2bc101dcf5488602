import type { ServerFeature } from '@/functions/src/common/feature';

import { applyAdjustment } from './applyAdjustment';
import { reconcileDays } from './reconciliation/reconcileDays';
import { validationTriggers } from './validationTriggers';

export const operationsFeature: ServerFeature = {
  triggers: { ...validationTriggers, applyAdjustment },
  jobs: { reconcileDays },
};
