import { Switch } from 'react-native-paper';

import { useAppTheme } from '@/hooks/theme/useAppTheme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onValueChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          aria-label={rowProps.title}
          aria-disabled={isDisabled}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          color={colors.primary}
        />
      }
    />
  );
}
