import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { MAX_RATING } from '@/domain/support/api';

export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      tone={isFilled ? 'star' : 'secondaryText'}
    />
  );
}

export function RatingStars({ rating, size }: { rating: number; size: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('support.stars', { count: rating })}
      style={styles.row}
    >
      {RATINGS.map((value) => (
        <Star key={value} isFilled={value <= rating} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
