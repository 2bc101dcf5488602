import type { ServerFeature } from '@/functions/src/common/feature';

export const staffFeature: ServerFeature = {};
