import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface OptionTileProps {
  label: string;
  detail?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  /** `centered` and `row` tiles share a row equally; a `list` tile fills it and has a radio mark. */
  layout?: 'centered' | 'row' | 'list';
  style?: StyleProp<ViewStyle>;
}

export function OptionTile({ label, detail, icon, isSelected, ...props }: OptionTileProps) {
  const styles = useStyles();
  const { layout = 'centered' } = props;
  const isLabelAlone = layout === 'centered' && !detail && !icon;
  const align = layout === 'centered' ? 'center' : 'left';

  return (
    <ScalePressable
      role="radio"
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}

      onPress={() => props.onPress()}
      style={[styles.tile, styles[layout], isSelected && styles.selected, props.style]}
    >
      {icon && <Icon name={icon} tone={isSelected ? 'link' : 'text'} />}
      <View style={layout !== 'centered' && styles.text}>
        <Text variant={isLabelAlone ? 'cardTitle' : 'label'} weight="bold" align={align}>
          {label}
        </Text>
        {detail ? (
          <Text variant="secondary" align={align}>
            {detail}
          </Text>
        ) : null}
      </View>
      {layout === 'list' && (
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={22}
          tone={isSelected ? 'link' : 'secondaryText'}
        />
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minHeight: 48,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  centered: { flex: 1, justifyContent: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  list: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14, paddingVertical: 10 },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  text: { flex: 1 },
}));
