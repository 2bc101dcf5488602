import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Illustration } from '@/components/common/Illustration';
import { Text } from '@/components/common/Text';
import { spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

export function GuestCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="heading">{t('profile.guest.cardTitle')}</Text>
          <Text tone="secondaryText">{t('profile.guest.cardMessage')}</Text>
        </View>
        <Illustration name="twoCups" size={isNarrow ? 72 : 104} />
      </View>
      <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
