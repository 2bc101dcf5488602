import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OptionTile } from '@/components/common/OptionTile';
import { spacing } from '@/constants/theme';
import { SUPPORT_TOPICS, type SupportTopic } from '@/domain/support/types';

import { TOPIC_ICONS } from './topicIcons';

const MIN_TILE_WIDTH = 130;

interface TopicPickerProps {
  value: SupportTopic;
  onChange: (topic: SupportTopic) => void;
}

/** Two columns, or one when the text is large. */
export function TopicPicker({ value, onChange }: TopicPickerProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={t('support.topic')} style={styles.grid}>
      {SUPPORT_TOPICS.map((topic) => (
        <View key={topic} style={[styles.cell, { minWidth: MIN_TILE_WIDTH * fontScale }]}>
          <OptionTile
            layout="row"
            icon={TOPIC_ICONS[topic]}
            label={t(`support.topics.${topic}`)}
            isSelected={topic === value}
            onPress={() => onChange(topic)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexDirection: 'row', flexGrow: 1, flexBasis: '40%' },
});
