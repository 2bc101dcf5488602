import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { spacing } from '@/constants/theme';
import { rankVouchers } from '@/domain/loyalty/vouchers';
import type { OrderLine } from '@/domain/orders/types';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useNow } from '@/hooks/common/useNow';
import { useMember } from '@/hooks/common/useSession';
import { useCartDiscount } from '@/hooks/loyalty/useCartDiscount';
import { useRewardsQuery } from '@/hooks/loyalty/useRewards';
import { useLatestVouchers } from '@/hooks/loyalty/useVouchers';
import { useVoucherText } from '@/hooks/loyalty/useVoucherText';
import type { CartDiscount } from '@/state/cartStore';

import { DiscountSheet } from './DiscountSheet';

interface RowProps {
  lines: OrderLine[];
  isOffline: boolean;
  onPress(): void;
}

/** Checkout's row for the order's one voucher or reward, and the sheet that picks it. */
export function DiscountSelector({ lines }: { lines: OrderLine[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const isOffline = useIsOffline();
  const discount = useCartStore((state) => state.discount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!member) {
    return (
      <Card padding={0}>
        <ListRow
          icon="ticket"
          title={t('loyalty.picker.prompt')}
          subtitle={t('loyalty.picker.signInPrompt')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
    );
  }

  const rowProps = { lines, isOffline, onPress: () => setIsSheetOpen(true) };
  return (
    <Card padding={0}>
      {discount ? <SelectedRow {...rowProps} discount={discount} /> : <PromptRow {...rowProps} />}
      <DiscountSheet
        isVisible={isSheetOpen}
        lines={lines}
        points={member.points}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

function PromptRow({ lines, isOffline, onPress }: RowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: vouchers = [] } = useLatestVouchers();
  const best = rankVouchers(vouchers, lines, now)[0]?.result;
  const hint = best?.isApplicable
    ? t('loyalty.picker.bestSaving', { discountSen: best.discountSen })
    : t('loyalty.picker.oneOnly');

  return (
    <ListRow
      icon="ticket"
      iconTone={isOffline ? 'neutral' : 'brand'}
      title={t('loyalty.picker.prompt')}
      subtitle={isOffline ? t('loyalty.offlineReason') : hint}
      onPress={isOffline ? undefined : onPress}
    />
  );
}

function SelectedRow({
  lines,
  isOffline,
  onPress,
  discount,
}: RowProps & { discount: CartDiscount }) {
  const { t } = useTranslation();
  const { getTitle } = useVoucherText();
  const { data: rewards } = useRewardsQuery();
  const { discountSen, problemText } = useCartDiscount(lines);
  const setDiscount = useCartStore((state) => state.setDiscount);

  const isVoucher = discount.kind === 'voucher';
  const reward = isVoucher ? undefined : rewards?.find(({ id }) => id === discount.rewardId);
  const title = isVoucher ? getTitle(discount.voucher) : reward?.name;
  const savingText = reward
    ? t('loyalty.picker.savesForPoints', { discountSen, count: reward.pointsCost })
    : t('loyalty.picker.saves', { discountSen });

  return (
    <>
      <ListRow
        icon={isVoucher ? 'ticket' : 'star'}
        iconTone={problemText ? 'warning' : 'success'}
        title={title ?? t('loyalty.picker.unknownReward')}
        subtitle={problemText ? t('loyalty.picker.notApplied') : savingText}
        onPress={isOffline ? undefined : onPress}
      />
      {problemText ? (
        <Notice
          tone="warning"
          message={problemText}
          actionLabel={t('loyalty.picker.removeDiscount')}
          onActionPress={() => setDiscount(undefined)}
          style={styles.problem}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ problem: { margin: spacing.md, marginTop: 0 } });
