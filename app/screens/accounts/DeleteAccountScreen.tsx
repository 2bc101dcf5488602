import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionLosses } from '@/components/accounts/DeletionLosses';
import { RowSection } from '@/components/accounts/RowSection';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ErrorState } from '@/components/common/ErrorState';
import { ListRow } from '@/components/common/ListRow';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { Screen } from '@/components/common/Screen';
import { DELETION_DEADLINE_DAY_COUNT as dayCount } from '@/domain/accounts/deletion';
import { useRequestDeletion } from '@/hooks/accounts/useRequestDeletion';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useMember } from '@/hooks/common/useSession';
import { useActiveOrders } from '@/hooks/orders/useActiveOrders';

const EFFECTS = [
  { key: 'signOut', icon: 'log-out' },
  { key: 'removal', icon: 'trash' },
  { key: 'records', icon: 'document-text' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const member = useMember();
  const isOffline = useIsOffline();
  const getFailureText = useFailureText();
  const { data: activeOrders, isError, refetch } = useActiveOrders();
  const deletion = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('profile.deletion.title');

  if (!member || !activeOrders) {
    return (
      <Screen title={title}>
        {isError || isOffline ? (
          <ErrorState isOffline={isOffline} onRetry={() => void refetch()} />
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    );
  }

  const footer = (
    <Button
      label={t('profile.deletion.action')}
      variant="danger"
      disabledReason={isOffline ? t('accounts.offline') : undefined}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      <DeletionLosses member={member} activeOrders={activeOrders} />
      <RowSection title={t('profile.deletion.effectsTitle')}>
        {EFFECTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            iconTone="neutral"
            title={t(`profile.deletion.effects.${key}.title`, { dayCount })}
            subtitle={t(`profile.deletion.effects.${key}.subtitle`)}
          />
        ))}
      </RowSection>
      <ConfirmDialog
        isVisible={isConfirming}
        icon="trash"
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage')}
        confirmLabel={t('profile.deletion.confirm')}
        cancelLabel={t('profile.deletion.keep')}
        isDestructive
        isLoading={deletion.isPending}
        errorText={deletion.error ? getFailureText(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
