import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';

import { RowSection } from './RowSection';

export function MemberLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowSection title={t('profile.sections.account')}>
      <ListRow
        icon="person"
        title={t('profile.details.title')}
        subtitle={t('profile.details.summary')}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        icon="heart"
        title={t('profile.links.favourites')}
        onPress={() => navigation.navigate('Favourites')}
      />
      <ListRow
        icon="gift"
        title={t('profile.links.giftCards')}
        onPress={() => navigation.navigate('GiftCards')}
      />
      <ListRow
        icon="people"
        title={t('profile.links.refer')}
        onPress={() => navigation.navigate('Refer')}
      />
    </RowSection>
  );
}
