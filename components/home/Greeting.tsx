import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import { toMalaysianClock } from '@/domain/common/time';
import { getFirstName } from '@/domain/loyalty/firstName';
import { useNow } from '@/hooks/common/useNow';
import { useMember } from '@/hooks/common/useSession';

function getDayPeriod(now: Date) {
  const hour = toMalaysianClock(now).getUTCHours();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 19 ? 'afternoon' : 'evening';
}

export function Greeting() {
  const { t } = useTranslation();
  const member = useMember();
  const greeting = t(`home.greetings.${getDayPeriod(useNow())}`);

  return (
    <Text role="heading" variant="title" tone="onPrimary" numberOfLines={3}>
      {member ? t('home.namedGreeting', { greeting, name: getFirstName(member.name) }) : greeting}
    </Text>
  );
}
