import type { IconName } from '@/components/common/Icon';
import type { SupportTopic } from '@/domain/support/types';

export const TOPIC_ICONS: Record<SupportTopic, IconName> = {
  order: 'receipt-outline',
  account: 'person-outline',
  general: 'help-circle-outline',
  feedback: 'star-outline',
};
