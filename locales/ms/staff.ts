import type { staff as english } from '@/locales/en/staff';

export const staff: typeof english = {};
