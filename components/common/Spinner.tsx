import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/constants/theme';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

interface SpinnerProps {
  size?: number;
  tone?: ColorName;
}

export function Spinner({ size = 24, tone = 'link' }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors[tone]} />;
}
