import type { loyalty as english } from '@/locales/en/loyalty';

export const loyalty: typeof english = {};
