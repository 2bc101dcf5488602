import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { Member } from '@/domain/accounts/types';
import { formatInteger, formatSen } from '@/domain/common/money';
import type { Order } from '@/domain/orders/types';

import { RowSection } from './RowSection';

interface DeletionLossesProps {
  member: Member;
  activeOrders: Order[];
}

export function DeletionLosses({ member, activeOrders }: DeletionLossesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <RowSection title={t('profile.deletion.lossesTitle')}>
        <ListRow
          icon="star"
          title={t('profile.points')}
          subtitle={t('profile.deletion.pointsNote')}
          trailing={<Text variant="cardTitle">{formatInteger(member.points)}</Text>}
        />
        <ListRow
          icon="wallet"
          title={t('profile.giftBalance')}
          subtitle={t('profile.deletion.giftBalanceNote')}
          trailing={<Text variant="cardTitle">{formatSen(member.giftBalanceSen)}</Text>}
        />
      </RowSection>
      {activeOrders.length > 0 && (
        <RowSection
          title={t('profile.deletion.activeOrdersTitle')}
          notice={<Notice tone="warning" message={t('profile.deletion.activeOrdersNote')} />}
        >
          {activeOrders.map(({ id, pickupNumber, storeName, subtotalSen, discountSen }) => (
            <ListRow
              key={id}
              icon="receipt"
              title={
                pickupNumber
                  ? t('profile.deletion.order', { pickupNumber })
                  : t('profile.deletion.unpaidOrder')
              }
              subtitle={storeName}
              value={formatSen(subtotalSen - discountSen)}
              onPress={() => navigation.navigate('OrderTracking', { orderId: id })}
            />
          ))}
        </RowSection>
      )}
    </>
  );
}
