import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { getMalaysianDate } from '@/domain/common/time';
import { getOpeningStatus, type OpeningStatus } from '@/domain/stores/openingHours';
import type { Store } from '@/domain/stores/types';
import { useSelectedStore } from '@/hooks/common/useCatalog';
import { useNow } from '@/hooks/common/useNow';

function describeBlock(t: TFunction, store: Store, status: OpeningStatus, now: Date): string {
  const { blockedReason, opensAt, closesAt } = status;
  if (blockedReason === 'storePaused') return t('menu.store.resumesAt', { at: store.pausedUntil });
  if (blockedReason === 'storeClosing') return t('menu.store.closesAt', { at: closesAt });
  if (!opensAt) return t('menu.store.noOpeningTime');
  const isToday = getMalaysianDate(opensAt) === getMalaysianDate(now);
  return t(isToday ? 'menu.store.opensAt' : 'menu.store.opensOn', { at: opensAt });
}

/** Explains why the selected store takes no orders. Renders nothing while it takes them. */
export function StoreStatusNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useSelectedStore();
  const now = useNow();
  const status = store && getOpeningStatus(store, now);
  if (!store || !status?.blockedReason) return null;

  return (
    <Notice
      tone="warning"
      icon={status.blockedReason === 'storePaused' ? 'pause-circle' : 'time'}
      title={t(`menu.store.${status.blockedReason}.title`, { name: store.name })}
      message={describeBlock(t, store, status, now)}
      actionLabel={t('menu.store.chooseAnother')}
      onActionPress={() => navigation.navigate('Stores')}
      style={style}
    />
  );
}
