import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { useFailureText } from '@/hooks/common/useFailureText';

import { RowSection } from './RowSection';

export function AccountActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getFailureText = useFailureText();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <RowSection>
        <ListRow
          icon="log-out"
          iconTone="neutral"
          title={t('profile.signOut.action')}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon="trash"
          isDestructive
          title={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowSection>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="log-out"
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.confirm')}
        isLoading={signOut.isPending}
        errorText={signOut.error ? getFailureText(signOut.error) : undefined}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
