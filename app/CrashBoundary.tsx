import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';
import { useRuntime } from '@/hooks/common/useRuntime';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        illustration="spilledCup"
        title={t('navigation.crashTitle')}
        message={t('navigation.crashMessage')}
        actionLabel={t('navigation.crashAction')}
        onActionPress={resetErrorBoundary}
      />
    </SafeAreaView>
  );
}

/** Restarts at Home without the cached server data, which may be what failed to render. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { queryClient } = useRuntime();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => queryClient.clear()}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
