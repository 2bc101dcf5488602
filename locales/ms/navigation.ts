import type { navigation as english } from '@/locales/en/navigation';

export const navigation: typeof english = {};
