import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandHeader } from '@/components/common/BrandHeader';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { radius, spacing } from '@/constants/theme';
import { getInitials } from '@/domain/accounts/name';
import { formatMobileNumber } from '@/domain/accounts/phone';
import type { Member } from '@/domain/accounts/types';
import { createThemedStyles } from '@/hooks/theme/createThemedStyles';
import { useIsNarrow } from '@/hooks/theme/useIsNarrow';

const AVATAR_SIZE = 64;
/** The header does not scroll, so its text scales less than the content below it. */
const MAX_FONT_SCALE = 1.4;

export function ProfileHeader({ member }: { member: Member | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();

  function getSubtitle(): string {
    if (!member) return t('profile.guest.subtitle');
    if (member.phone) return formatMobileNumber(member.phone);
    return t('profile.memberSince', { createdAt: member.createdAt });
  }

  return (
    <BrandHeader gradient="brand">
      <View style={styles.row}>
        <View aria-hidden style={styles.avatar}>
          {member ? (
            <Text variant="title" tone="link" allowFontScaling={false}>
              {getInitials(member.name)}
            </Text>
          ) : (
            <Icon name="person" size={30} tone="link" />
          )}
        </View>
        <View style={styles.identity}>
          <Text
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            tone="onPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {member?.name ?? t('profile.guest.title')}
          </Text>
          <Text
            variant={isNarrow ? 'caption' : 'body'}
            tone="onPrimary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {getSubtitle()}
          </Text>
        </View>
        {member && (
          <IconButton
            icon="create-outline"
            variant="overlay"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )}
      </View>
    </BrandHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    backgroundColor: colors.tint,
  },
  identity: { flex: 1 },
}));
