import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateContent } from './EmptyState';

/** What a guest sees on a screen that needs an account. */
export function GuestState(content: EmptyStateContent) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...content}
      actionLabel={t('common.signIn')}
      onActionPress={() => navigation.navigate('SignIn')}
    />
  );
}
