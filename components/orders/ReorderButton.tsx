import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import type { Reorder } from '@/hooks/orders/useReorder';

import { ReorderChangesNotice } from './ReorderChangesNotice';

type ReorderButtonProps = { reorder: Reorder } & Pick<
  ComponentProps<typeof Button>,
  'isCompact' | 'icon' | 'style'
>;

/** The button, and the sheet that opens when a reorder cannot go straight to Checkout. */
export function ReorderButton({ reorder, ...buttonProps }: ReorderButtonProps) {
  const { t } = useTranslation();
  const { plan } = reorder;
  const isUnavailable = plan?.lines.length === 0;

  return (
    <>
      <Button
        {...buttonProps}
        label={t('orders.reorder.action')}
        isLoading={!plan}
        onPress={reorder.startReorder}
      />
      <BottomSheet
        isVisible={reorder.isPrompting}
        title={t(
          isUnavailable ? 'orders.reorder.unavailableTitle' : 'orders.reorder.conflictTitle',
        )}
        onClose={reorder.closePrompt}
      >
        {isUnavailable ? (
          <>
            <ReorderChangesNotice changes={plan.changes} />
            <Button label={t('common.browseMenu')} onPress={reorder.openMenu} />
          </>
        ) : (
          <>
            <Text tone="secondaryText">{t('orders.reorder.conflictMessage')}</Text>
            <Button label={t('orders.reorder.addToCart')} onPress={reorder.addToCart} />
            <Button
              variant="outline"
              label={t('orders.reorder.replaceCart')}
              onPress={reorder.replaceCart}
            />
          </>
        )}
      </BottomSheet>
    </>
  );
}
