import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/common/SectionHeader';
import { DrinkImage } from '@/components/menu/DrinkImage';
import { spacing } from '@/constants/theme';
import { evaluateReward } from '@/domain/loyalty/discounts';
import type { OrderLine } from '@/domain/orders/types';
import { useCartStore } from '@/hooks/common/useAppStores';
import { useRewardOffers, type RewardOffer } from '@/hooks/loyalty/useRewards';
import { useSelectReward } from '@/hooks/loyalty/useSelectReward';

import { DiscountOption } from './DiscountOption';

interface RewardOptionsProps {
  lines: OrderLine[];
  points: number;
  onSelected(): void;
}

export function RewardOptions({ lines, points, onSelected }: RewardOptionsProps) {
  const { t } = useTranslation();
  const offers = useRewardOffers();
  const selectReward = useSelectReward();
  const discount = useCartStore((state) => state.discount);
  // The sheet would hide a toast, so a full cart is reported on the option itself.
  const [refusedRewardId, setRefusedRewardId] = useState<string>();

  function findProblemText({ reward, isSoldOut }: RewardOffer): string | undefined {
    if (isSoldOut) return t('loyalty.rewards.soldOutReason');
    if (reward.id === refusedRewardId) return t('loyalty.rewards.cartFull');
    const count = reward.pointsCost - points;
    return count > 0 ? t('loyalty.picker.missingPoints', { count }) : undefined;
  }

  function getSavingText({ reward }: RewardOffer): string {
    const result = evaluateReward(reward, lines, points);
    return result.isApplicable
      ? t('loyalty.picker.saves', { discountSen: result.discountSen })
      : t('loyalty.picker.addsItem');
  }

  function selectOffer(offer: RewardOffer) {
    if (selectReward(offer)) onSelected();
    else setRefusedRewardId(offer.reward.id);
  }

  if (!offers?.length) return null;
  return (
    <>
      <SectionHeader
        size="small"
        title={t('loyalty.rewards.title')}
        hint={t('loyalty.points.amount', { count: points })}
      />
      <View role="radiogroup" aria-label={t('loyalty.rewards.title')} style={styles.options}>
        {offers.map((offer) => {
          const { reward, item } = offer;
          const problemText = findProblemText(offer);
          return (
            <DiscountOption
              key={reward.id}
              leading={<DrinkImage imageUrl={item.imageUrl} tileColor={item.tileColor} size={48} />}
              title={reward.name}
              terms={t('loyalty.points.amount', { count: reward.pointsCost })}
              outcome={problemText ?? getSavingText(offer)}
              isSelected={discount?.kind === 'reward' && discount.rewardId === reward.id}
              isDisabled={problemText !== undefined}
              onPress={() => selectOffer(offer)}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
