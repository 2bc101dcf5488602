import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { ListRow } from '@/components/common/ListRow';
import { OptionTile } from '@/components/common/OptionTile';
import { spacing } from '@/constants/theme';
import { LANGUAGES, type Language } from '@/domain/common/language';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { useLanguage } from '@/hooks/common/useLanguage';

/** Undefined follows the phone's language. */
const LANGUAGE_OPTIONS = [undefined, ...LANGUAGES];

export function LanguageRow() {
  const { t } = useTranslation();
  const activeLanguage = useLanguage();
  const chosenLanguage = usePreferencesStore(({ language }) => language);
  const updatePreferences = usePreferencesStore(({ update }) => update);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function chooseLanguage(language: Language | undefined) {
    updatePreferences({ language });
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('profile.language.title')}
        value={t(`profile.language.${activeLanguage}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('profile.language.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" style={styles.options}>
          {LANGUAGE_OPTIONS.map((language) => (
            <OptionTile
              key={language ?? 'system'}
              layout="list"
              label={t(`profile.language.${language ?? 'system'}`)}
              isSelected={language === chosenLanguage}
              onPress={() => chooseLanguage(language)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
