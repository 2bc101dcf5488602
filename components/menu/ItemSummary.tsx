import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { spacing, type ColorName } from '@/constants/theme';
import { MERCHANDISE_CATEGORY, type MenuItem } from '@/domain/menu/types';

import { DietaryBadges } from './DietaryBadges';

export function ItemSummary({ item, kcal }: { item: MenuItem; kcal: number }) {
  const { t } = useTranslation();
  const { description, ingredients, farmOrigin, seasonalTo } = item;

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.title}>
          {item.name}
        </Text>
        {item.category !== MERCHANDISE_CATEGORY && (
          <Badge label={t('menu.kcal', { kcal })} tone="warning" />
        )}
      </View>
      {description ? <Text tone="secondaryText">{description}</Text> : null}
      <DietaryBadges tags={item.tags} />
      {ingredients.length > 0 && (
        <Fact icon="nutrition" tone="text" text={ingredients.join(', ')} />
      )}
      {farmOrigin ? (
        <Fact icon="leaf" tone="success" text={t('menu.item.grownIn', { origin: farmOrigin })} />
      ) : null}
      {seasonalTo ? (
        <Fact icon="sunny" tone="link" text={t('menu.item.inSeasonUntil', { date: seasonalTo })} />
      ) : null}
    </View>
  );
}

function Fact({ icon, tone, text }: { icon: IconName; tone: ColorName; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="secondary" weight="semiBold" tone={tone} style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  factText: { flex: 1 },
});
