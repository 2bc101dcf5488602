import type { orders as english } from '@/locales/en/orders';

export const orders: typeof english = {};
