import type { accounts as english } from '@/locales/en/accounts';

export const accounts: typeof english = {};
