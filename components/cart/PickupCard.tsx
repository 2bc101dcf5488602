import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { spacing } from '@/constants/theme';
import { findUsualStoreId } from '@/domain/orders/reorder';
import { getOpeningStatus } from '@/domain/stores/openingHours';
import type { Store } from '@/domain/stores/types';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { useSelectedStore, useStoreById, useWaitMinutes } from '@/hooks/common/useCatalog';
import { useNow } from '@/hooks/common/useNow';
import { useRecentOrders } from '@/hooks/orders/useOrderHistory';
import { describePickupTime } from '@/hooks/orders/useStatusText';

import { PickupTimeSheet, type PickupTimeProps } from './PickupTimeSheet';

/** Where and when the order will be collected. */
export function PickupCard(props: PickupTimeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useSelectedStore();
  const openStores = () => navigation.navigate('Stores');

  if (!store) {
    return (
      <Card padding={0} isSelected>
        <ListRow
          icon="storefront"
          title={t('menu.store.choose')}
          subtitle={t('cart.store.chooseHint')}
          onPress={openStores}
        />
      </Card>
    );
  }
  return (
    <Card padding={0}>
      <ListRow
        icon="storefront"
        title={store.name}
        subtitle={store.address.split(',')[0]}
        actionLabel={t('common.change')}
        onPress={openStores}
      />
      <UnusualStoreNotice store={store} />
      <PickupTimeRow store={store} {...props} />
    </Card>
  );
}

function UnusualStoreNotice({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { data: recentOrders = [] } = useRecentOrders();
  const usualStore = useStoreById(findUsualStoreId(recentOrders));
  const updatePreferences = usePreferencesStore((state) => state.update);
  if (!usualStore || usualStore.id === store.id) return null;

  return (
    <Notice
      tone="warning"
      message={t('cart.store.notUsual')}
      actionLabel={t('cart.store.switchTo', { name: usualStore.name })}
      onActionPress={() => updatePreferences({ selectedStoreId: usualStore.id })}
      style={styles.notice}
    />
  );
}

function PickupTimeRow({ store, pickupAt, onPickupAtChange }: PickupTimeProps & { store: Store }) {
  const { t } = useTranslation();
  const now = useNow();
  const waitText = t('cart.pickup.readyIn', { minutes: useWaitMinutes(store) });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!getOpeningStatus(store, now).canOrder) return null;

  function selectPickupTime(nextPickupAt: Date | undefined) {
    onPickupAtChange(nextPickupAt);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Divider />
      <ListRow
        icon={pickupAt ? 'calendar' : 'time'}
        title={pickupAt ? describePickupTime(t, pickupAt, now) : t('cart.pickup.now')}
        subtitle={pickupAt ? t('cart.pickup.madeFresh') : waitText}
        actionLabel={t(pickupAt ? 'common.change' : 'cart.pickup.schedule')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PickupTimeSheet
          store={store}
          waitText={waitText}
          pickupAt={pickupAt}
          onPickupAtChange={selectPickupTime}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: 14, marginBottom: spacing.md } });
