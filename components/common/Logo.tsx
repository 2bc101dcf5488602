import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface LogoProps {
  /** The wordmark's font size. */
  size?: number;
  isOnColor?: boolean;
}

export function Logo({ size = 28, isOnColor }: LogoProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={{ flexDirection: 'row', alignItems: 'center', gap: size / 5 }}
    >
      <Icon name="leaf" size={size * 0.8} tone={isOnColor ? 'onPrimary' : 'success'} />
      <Text
        variant="pageTitle"
        tone={isOnColor ? 'onPrimary' : 'link'}
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.3, textTransform: 'lowercase' }}
      >
        {t('common.appName')}
      </Text>
    </View>
  );
}
