import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ListContent } from '@/components/common/ListContent';
import { PagedCardList } from '@/components/common/PagedCardList';
import { Screen } from '@/components/common/Screen';
import { ScrollArea } from '@/components/common/ScrollArea';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { GiftCardRow } from '@/components/giftCards/GiftCardRow';
import { spacing } from '@/constants/theme';
import { mergeGiftCards } from '@/domain/giftCards/giftCards';
import type { GiftCard } from '@/domain/giftCards/types';
import { useMemberId } from '@/hooks/common/useSession';
import {
  useRedeemedGiftCards,
  useUnredeemedGiftCards,
  type GiftDirection,
} from '@/hooks/giftCards/useGiftCards';

const DIRECTIONS: GiftDirection[] = ['sent', 'received'];

export function GiftCardListScreen() {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const [direction, setDirection] = useState<GiftDirection>('sent');

  return (
    <Screen title={t('giftCards.list.title')} body="fixed">
      <View style={styles.section}>
        <SegmentedControl
          segments={DIRECTIONS.map((value) => ({
            value,
            label: t(`giftCards.list.directions.${value}`),
          }))}
          value={direction}
          onChange={setDirection}
        />
      </View>
      {memberId ? <GiftCardList key={direction} memberId={memberId} direction={direction} /> : null}
    </Screen>
  );
}

function GiftCardList({ memberId, direction }: { memberId: string; direction: GiftDirection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unredeemedQuery = useUnredeemedGiftCards(memberId, direction);
  const { query, loadMore, isLoadingMore } = useRedeemedGiftCards(memberId, direction);

  function renderCards(cards: GiftCard[]) {
    return cards.length > 0 ? (
      <PagedCardList
        label={t('giftCards.list.title')}
        data={cards}
        renderItem={({ item }) => <GiftCardRow card={item} />}
        onEndReached={loadMore}
        isLoadingMore={isLoadingMore}
      />
    ) : (
      <ScrollArea>
        <EmptyState
          illustration="giftBox"
          title={t(`giftCards.list.empty.${direction}.title`)}
          message={t(`giftCards.list.empty.${direction}.message`)}
          actionLabel={t(`giftCards.list.empty.${direction}.action`)}
          onActionPress={() => navigation.navigate('GiftCards', undefined, { pop: true })}
        />
      </ScrollArea>
    );
  }

  return (
    <ListContent query={unredeemedQuery}>
      {(unredeemedCards) => (
        <ListContent query={query}>
          {(redeemedCards) => renderCards(mergeGiftCards(unredeemedCards, redeemedCards))}
        </ListContent>
      )}
    </ListContent>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
