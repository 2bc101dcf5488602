import type { SupportFailureReason } from '@/domain/support/api';

export const supportFailures: Record<SupportFailureReason, string> = {};
