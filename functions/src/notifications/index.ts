import type { ServerFeature } from '@/functions/src/common/feature';

export const notificationsFeature: ServerFeature = {};
