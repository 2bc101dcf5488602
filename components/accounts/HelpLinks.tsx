import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';

import { RowSection } from './RowSection';

export function HelpLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowSection title={t('profile.sections.help')}>
      <ListRow
        icon="chatbubbles"
        title={t('profile.links.support')}
        onPress={() => navigation.navigate('Support')}
      />
      <ListRow
        icon="shield-checkmark"
        title={t('privacy.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </RowSection>
  );
}
