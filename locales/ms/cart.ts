import type { cart as english } from '@/locales/en/cart';

export const cart: typeof english = {};
