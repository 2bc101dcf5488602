import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { BrowseMenuState } from '@/components/common/BrowseMenuState';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { ItemCustomizer } from '@/components/menu/ItemCustomizer';
import { radius, spacing } from '@/constants/theme';
import { getSelectionKey } from '@/domain/cart/selection';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useMenuItemsById } from '@/hooks/common/useCatalog';
import { useOfferedItems } from '@/hooks/menu/useOfferedItems';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  const { t } = useTranslation();
  const { itemId, cartLineKey, selection } = route.params;
  const itemsById = useMenuItemsById();
  const { hasFailed, isOffline, retry } = useOfferedItems();
  const lines = useCartStore((cart) => cart.lines);
  // Read once: saving changes the line's key while this screen is still closing.
  const [editedLine] = useState(() => lines.find((line) => getSelectionKey(line) === cartLineKey));
  const item = itemsById?.get(itemId);

  if (item)
    return <ItemCustomizer item={item} initialSelection={selection} editedLine={editedLine} />;
  return (
    <Screen title="">
      {hasFailed && (
        <ErrorState title={t('menu.loadFailed')} isOffline={isOffline} onRetry={retry} />
      )}
      {!hasFailed && !itemsById && (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton height={240} borderRadius={radius.sheet} />
          <Skeleton width="60%" height={26} />
          <Skeleton width="85%" height={14} />
          <Skeleton height={58} borderRadius={radius.input} />
        </SkeletonGroup>
      )}
      {itemsById && (
        <BrowseMenuState
          title={t('menu.problems.removed')}
          message={t('menu.item.removedMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
