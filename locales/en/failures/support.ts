import type { SupportFailureReason } from '@/domain/support/api';

export const supportFailures: Record<SupportFailureReason, string> = {
  threadFull: 'This conversation is full. Start a new one to carry on.',
};
