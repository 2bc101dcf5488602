import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { spacing } from '@/constants/theme';
import { pickDietaryTags } from '@/domain/menu/browsing';

export function DietaryBadges({ tags, isMuted }: { tags: string[]; isMuted?: boolean }) {
  const { t } = useTranslation();
  const dietaryTags = pickDietaryTags(tags);
  if (dietaryTags.length === 0) return null;

  return (
    <View style={styles.badges}>
      {dietaryTags.map((tag) => (
        <Badge key={tag} label={t(`menu.tags.${tag}`)} tone={isMuted ? 'neutral' : 'success'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginVertical: 3 },
});
