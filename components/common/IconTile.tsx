import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { useAppTheme } from '@/hooks/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { STATUS_TONES, type StatusTone } from './statusTones';

interface IconTileProps {
  icon: IconName;
  tone?: StatusTone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'brand', size = 40, isRound }: IconTileProps) {
  const { colors } = useAppTheme();
  const { fill, content } = STATUS_TONES[tone];

  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? radius.pill : radius.input,
        backgroundColor: colors[fill],
      }}
    >
      <Icon name={icon} size={size / 2} tone={content} />
    </View>
  );
}
