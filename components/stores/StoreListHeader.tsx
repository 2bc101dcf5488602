import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { SearchField } from '@/components/common/SearchField';
import { SectionHeader } from '@/components/common/SectionHeader';
import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useServices } from '@/hooks/common/useRuntime';
import type { PositionStatus } from '@/hooks/stores/useUserPosition';

function LocationNotice({ status }: { status: 'denied' | 'switchedOff' | 'unavailable' }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const navigation = useNavigation();
  const isAccountSetting = status === 'switchedOff';
  return (
    <Notice
      icon="location-outline"
      message={t(`stores.location.${status}`)}
      actionLabel={t(
        isAccountSetting ? 'stores.location.switchedOffAction' : 'common.openSettings',
      )}
      onActionPress={() =>
        isAccountSetting
          ? navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true })
          : void links.openSettings()
      }
    />
  );
}

interface StoreListHeaderProps {
  positionStatus: PositionStatus;
  searchText: string;
  onSearchTextChange(text: string): void;
}

export function StoreListHeader({
  positionStatus,
  searchText,
  onSearchTextChange,
}: StoreListHeaderProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasPosition = positionStatus === 'found';
  const isLocating = positionStatus === 'locating';

  return (
    <View style={styles.header}>
      <SectionHeader
        title={t(hasPosition ? 'stores.nearestTitle' : 'stores.allTitle')}
        hint={isLocating ? t('stores.locating') : undefined}
      />
      {!hasPosition && (
        <SearchField
          hasBorder
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={t('stores.searchPlaceholder')}
        />
      )}
      {isOffline && (
        <Notice tone="warning" icon="time-outline" message={t('stores.outdatedHours')} />
      )}
      {!hasPosition && !isLocating && searchText === '' && (
        <LocationNotice status={positionStatus} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
