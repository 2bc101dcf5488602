import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateContent } from './EmptyState';

/** An empty state whose next action is the menu. */
export function BrowseMenuState(content: EmptyStateContent) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      {...content}
      actionLabel={t('common.browseMenu')}
      onActionPress={() => navigation.navigate('Tabs', { screen: 'Menu' }, { pop: true })}
    />
  );
}
