import type { stores as english } from '@/locales/en/stores';

export const stores: typeof english = {};
