import type { ServerFeature } from '@/functions/src/common/feature';

export const ordersFeature: ServerFeature = {};
