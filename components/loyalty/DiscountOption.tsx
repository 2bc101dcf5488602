import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';

interface DiscountOptionProps {
  leading: ReactNode;
  title: string;
  terms: string;
  /** What it saves or, if `isDisabled`, why it does not apply. */
  outcome: string;
  badgeLabel?: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** A disabled option is not dimmed, because its reason has to stay readable. */
export function DiscountOption(props: DiscountOptionProps) {
  const { title, terms, outcome, badgeLabel, isSelected, isDisabled } = props;
  const styles = useStyles();

  return (
    <ScalePressable
      role="radio"
      aria-label={[title, outcome, terms].join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => props.onPress()}
      style={[styles.option, isSelected && styles.selected]}
    >
      {props.leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text
            variant="cardTitle"
            tone={isDisabled ? 'secondaryText' : 'text'}
            style={styles.title}
          >
            {title}
          </Text>
          {badgeLabel ? <Badge tone="success" label={badgeLabel} /> : null}
        </View>
        <Text variant="secondary">{terms}</Text>
        <Text variant="secondary" weight="bold" tone={isDisabled ? 'warning' : 'success'}>
          {outcome}
        </Text>
      </View>
      {!isDisabled && (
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
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  text: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
}));
