import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { ScalePressable } from '@/components/common/ScalePressable';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { useAnnounceOnChange } from '@/hooks/theme/useAnnounceOnChange';
import { playHaptic } from '@/services/haptics';

import { RATINGS, Star } from './RatingStars';

interface RatingPickerProps {
  value?: number;
  onChange: (rating: number) => void;
  error?: string;
}

export function RatingPicker({ value = 0, onChange, error }: RatingPickerProps) {
  const { t } = useTranslation();
  const ratingName = t('support.ratingNames', { returnObjects: true })[value - 1];
  useAnnounceOnChange(error);

  function selectRating(rating: number) {
    playHaptic('selection');
    onChange(rating);
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle" align="center">
        {t('support.ratingQuestion')}
      </Text>
      <View role="radiogroup" aria-label={t('support.ratingQuestion')} style={styles.stars}>
        {RATINGS.map((rating) => (
          <ScalePressable
            key={rating}
            role="radio"
            aria-label={t('support.stars', { count: rating })}
            aria-checked={rating === value}
            onPress={() => selectRating(rating)}
            style={styles.star}
          >
            <Star isFilled={rating <= value} size={38} />
          </ScalePressable>
        ))}
      </View>
      <Text variant="label" align="center" tone={error ? 'error' : 'secondaryText'}>
        {error ?? ratingName ?? t('support.ratingHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  stars: { flexDirection: 'row' },
  star: { width: 50, height: 50, alignItems: 'center', justifyContent: 'center' },
});
