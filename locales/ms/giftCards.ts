import type { giftCards as english } from '@/locales/en/giftCards';

export const giftCards: typeof english = {};
