import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { REFERRAL_VOUCHER_SEN } from '@/domain/loyalty/referrals';

const STEPS = [
  { name: 'share', icon: 'share-social' },
  { name: 'join', icon: 'person-add' },
  { name: 'earn', icon: 'ticket' },
] as const;

export function ReferralSteps() {
  const { t } = useTranslation();

  return (
    <Card padding={0}>
      {STEPS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`loyalty.refer.steps.${name}.title`, { amountSen: REFERRAL_VOUCHER_SEN })}
          subtitle={t(`loyalty.refer.steps.${name}.detail`)}
        />
      ))}
    </Card>
  );
}
