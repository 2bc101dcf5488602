import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/common/Button';
import { FocusedStatusBar } from '@/components/common/FocusedStatusBar';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Reticle } from '@/components/staff/Reticle';
import { ScannerPanel } from '@/components/staff/ScannerPanel';
import { ScanFailure, ScanSuccess } from '@/components/staff/ScanResult';
import { radius, spacing } from '@/constants/theme';
import { usePermission } from '@/hooks/common/usePermission';
import { useServices } from '@/hooks/common/useRuntime';
import { usePickupScan } from '@/hooks/staff/usePickupScan';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

export function ScannerScreen({ navigation }: ScreenProps<'StaffScanner'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { QrScanner } = useServices().camera;
  const { state: permission, request: requestPermission, openSettings } = usePermission('camera');
  const { isChecking, handover, error, reportCode, dismissResult } = usePickupScan();
  // The screen is dark in both themes, so it uses the variant that is white in each.
  const buttonVariant = useAppTheme().isDark ? 'contrast' : 'outline';

  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission, requestPermission]);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      <FocusedStatusBar barStyle="light" />
      <View style={styles.header}>
        <IconButton
          icon="close"
          variant="overlay"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <Text role="heading" variant="heading" tone="onInverse" style={styles.title}>
          {t('staff.queue.scanPickup')}
        </Text>
      </View>

      <View style={styles.viewfinder}>
        {permission === 'granted' && isFocused && <QrScanner onScan={reportCode} />}
        {permission === 'granted' && !handover && !error && <Reticle isChecking={isChecking} />}
        {permission === 'denied' && (
          <ScannerPanel
            tone="neutral"
            icon="camera-outline"
            title={t('staff.scanner.deniedTitle')}
            message={t('staff.scanner.deniedMessage')}
          />
        )}
        {handover && <ScanSuccess handover={handover} />}
        {error && <ScanFailure error={error} />}
      </View>

      {permission === 'denied' && (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      )}
      {handover || error ? (
        <Button
          variant={buttonVariant}
          icon="scan"
          label={t(handover ? 'staff.scanner.scanNext' : 'staff.scanner.scanAgain')}
          onPress={dismissResult}
        />
      ) : (
        <Button
          variant={buttonVariant}
          icon="keypad"
          label={t('staff.handover.title')}
          onPress={() => navigation.navigate('StaffHandover')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, gradients }) => ({
  screen: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: gradients.staff[0],
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  viewfinder: {
    flex: 1,
    borderRadius: radius.sheet,
    backgroundColor: colors.cameraBackground,
    overflow: 'hidden',
  },
}));
