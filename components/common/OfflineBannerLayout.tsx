import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/theme';
import { useMenuQuery } from '@/hooks/common/useCatalog';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useStaffStoreId } from '@/hooks/common/useSession';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAnnounceOnChange } from '@/hooks/theme/useAnnounceOnChange';

import { Notice } from './Notice';

/** While offline, shows the banner above `children` and takes over their top inset. */
export function OfflineBannerLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isStaff = useStaffStoreId() !== undefined;
  const canBrowse = useMenuQuery().data !== undefined && !isStaff;
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOffline ? { ...insets, top: 0 } : insets),
    [insets, isOffline],
  );
  useAnnounceOnChange(isOffline ? t('common.offlineTitle') : undefined);

  return (
    <View style={styles.layout}>
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('common.offlineTitle')}
          message={canBrowse ? t('navigation.offlineMessage') : undefined}
          style={[styles.banner, { marginTop: insets.top + spacing.sm }]}
        />
      )}
      <View style={[styles.content, isOffline && styles.contentBelowBanner]}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layout: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { flex: 1 },
  // A coloured header would otherwise meet the banner with a square edge.
  contentBelowBanner: {
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
    overflow: 'hidden',
  },
}));
