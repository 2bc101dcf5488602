import type { SupportFailureReason } from '@/domain/support/api';

export const supportFailures: Record<SupportFailureReason, string> = {
  threadFull: 'Perbualan ini sudah penuh. Mulakan perbualan baharu untuk meneruskan.',
};
