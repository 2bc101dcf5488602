import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { SkeletonGroup } from '@/components/common/SkeletonGroup';
import { GiftCardAction } from '@/components/giftCards/GiftCardAction';
import { GiftCardDetails } from '@/components/giftCards/GiftCardDetails';
import { radius, spacing } from '@/constants/theme';
import { getGiftCardStage } from '@/domain/giftCards/giftCards';
import type { GiftCard } from '@/domain/giftCards/types';
import { useLiveDocument } from '@/hooks/common/useLiveData';
import { useMemberId } from '@/hooks/common/useSession';

export function GiftCardDetailScreen({ route }: ScreenProps<'GiftCardDetail'>) {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const query = useLiveDocument<GiftCard>({ path: `giftCards/${route.params.giftCardId}` });
  const card = query.data;
  const cardProps = card && memberId ? { card, stage: getGiftCardStage(card, memberId) } : null;

  return (
    <Screen
      title={t('giftCards.card.title')}
      footer={cardProps && <GiftCardAction {...cardProps} />}
    >
      <QueryContent query={query} skeleton={<DetailsSkeleton />}>
        {() => cardProps && <GiftCardDetails {...cardProps} />}
      </QueryContent>
    </Screen>
  );
}

function DetailsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={188} borderRadius={radius.banner} />
      <Skeleton width="60%" height={24} />
      <Skeleton width="85%" height={16} />
      <Skeleton height={112} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ skeleton: { alignItems: 'center', gap: spacing.lg } });
