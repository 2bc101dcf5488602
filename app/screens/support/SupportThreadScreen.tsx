import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { MessageComposer } from '@/components/support/MessageComposer';
import { MessageThread } from '@/components/support/MessageThread';
import { ThreadSkeleton } from '@/components/support/ThreadSkeleton';
import { useSupportTicket } from '@/hooks/support/useSupportTickets';

export function SupportThreadScreen({ navigation, route }: ScreenProps<'SupportThread'>) {
  const { t } = useTranslation();
  const query = useSupportTicket(route.params.ticketId);
  const ticket = query.data;

  if (ticket) {
    return (
      <Screen
        title={t(`support.ticketTitles.${ticket.topic}`)}
        body="fixed"
        footer={<MessageComposer ticketId={ticket.id} />}
      >
        <MessageThread ticket={ticket} />
      </Screen>
    );
  }

  return (
    <Screen title={t('support.title')}>
      <QueryContent query={query} skeleton={<ThreadSkeleton />}>
        {() => (
          <EmptyState
            illustration="spilledCup"
            title={t('support.missingTitle')}
            message={t('failures.notFound')}
            actionLabel={t('support.askTitle')}
            onActionPress={() => navigation.replace('NewSupportTicket')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
