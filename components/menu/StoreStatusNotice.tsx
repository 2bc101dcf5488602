import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { useSelectedStore } from '@/hooks/common/useCatalog';
import { useOrderingBlock } from '@/hooks/stores/useOrderingBlock';

/** Explains why the selected store takes no orders. Renders nothing while it takes them. */
export function StoreStatusNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blockText = useOrderingBlock(useSelectedStore());
  if (!blockText) return null;

  return (
    <Notice
      tone="warning"
      icon="time"
      message={blockText}
      actionLabel={t('menu.store.chooseAnother')}
      onActionPress={() => navigation.navigate('Stores')}
      style={style}
    />
  );
}
