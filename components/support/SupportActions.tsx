import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';

export function SupportActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card padding={0}>
      <ListRow
        icon="chatbubble-ellipses"
        title={t('support.askTitle')}
        subtitle={t('support.askSubtitle')}
        onPress={() => navigation.navigate('NewSupportTicket')}
      />
      <Divider />
      <ListRow
        icon="star"
        title={t('support.feedbackTitle')}
        subtitle={t('support.feedbackSubtitle')}
        onPress={() => navigation.navigate('NewSupportTicket', { topic: 'feedback' })}
      />
    </Card>
  );
}
