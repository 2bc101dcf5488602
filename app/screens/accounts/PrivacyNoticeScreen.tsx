import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { DELETION_DEADLINE_DAY_COUNT as dayCount } from '@/domain/accounts/deletion';
import { LANGUAGES } from '@/domain/common/language';
import { useLanguage } from '@/hooks/common/useLanguage';

const SECTIONS = [
  { key: 'stored', icon: 'folder-open' },
  { key: 'purpose', icon: 'bag-handle' },
  { key: 'location', icon: 'location' },
  { key: 'sharing', icon: 'people' },
  { key: 'encryption', icon: 'lock-closed' },
  { key: 'deletion', icon: 'trash' },
  { key: 'rights', icon: 'options' },
] as const;

/** The Personal Data Protection Act requires both languages, whichever one the app is in. */
export function PrivacyNoticeScreen() {
  const [noticeLanguage, setNoticeLanguage] = useState(useLanguage());
  const t = useTranslation().i18n.getFixedT(noticeLanguage);

  return (
    <Screen title={t('privacy.title')}>
      <SegmentedControl
        segments={LANGUAGES.map((value) => ({ value, label: t(`profile.language.${value}`) }))}
        value={noticeLanguage}
        onChange={setNoticeLanguage}
      />
      <Text tone="secondaryText">{t('privacy.introduction')}</Text>
      {SECTIONS.map(({ key, icon }) => (
        <Card key={key} style={styles.section}>
          <View style={styles.heading}>
            <IconTile icon={icon} size={36} />
            <Text role="heading" variant="cardTitle" style={styles.title}>
              {t(`privacy.sections.${key}.title`)}
            </Text>
          </View>
          {t(`privacy.sections.${key}.paragraphs`, { returnObjects: true, dayCount }).map(
            (text) => (
              <Text key={text}>{text}</Text>
            ),
          )}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
