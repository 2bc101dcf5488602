import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { TextLink } from '@/components/common/TextLink';
import { spacing } from '@/constants/theme';

export function PrivacyLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Text variant="secondary" align="center">
        {t('accounts.signIn.consent')}
      </Text>
      <TextLink label={t('privacy.title')} onPress={() => navigation.navigate('PrivacyNotice')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
