import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { Notice } from '@/components/common/Notice';
import { ScrollArea } from '@/components/common/ScrollArea';
import { spacing } from '@/constants/theme';
import { hasFailureReason } from '@/domain/api';
import type { PaymentMethod } from '@/domain/payments/types';
import { useFailureText } from '@/hooks/common/useFailureText';
import { useServices } from '@/hooks/common/useRuntime';
import { useCheckoutUrl } from '@/hooks/payments/useCheckoutUrl';
import { usePaymentPage } from '@/hooks/payments/usePaymentPage';

import { PaymentProgress } from './PaymentProgress';

interface PaymentPageProps {
  paymentId: string;
  method: PaymentMethod;
  checkoutUrl?: string;
}

/** Airwallex's hosted page, or the state that stands in its place. */
export function PaymentPage({ paymentId, method, checkoutUrl }: PaymentPageProps) {
  const { t } = useTranslation();
  const { PaymentWebView } = useServices();
  const getFailureText = useFailureText();
  const { data: url, error, refetch } = useCheckoutUrl(paymentId, checkoutUrl);
  const page = usePaymentPage(paymentId);
  const reloadPage = error ? () => void refetch() : page.reload;

  if (page.phase === 'returned' || hasFailureReason(error, 'paymentInProgress', 'paymentClosed')) {
    return (
      <PaymentProgress step="confirming" onBackToPage={page.isSyncing ? undefined : reloadPage} />
    );
  }
  if (error || page.phase === 'loadFailed') {
    const message = error ? getFailureText(error) : t('common.offlineMessage');
    return (
      <ScrollArea>
        <ErrorState title={t('payments.loadFailed')} message={message} onRetry={reloadPage} />
      </ScrollArea>
    );
  }
  return (
    <View style={styles.page}>
      {page.isAppMissing && (
        <Notice
          tone="warning"
          title={t('payments.noApp.title')}
          message={t('payments.noApp.message')}
          style={styles.notice}
        />
      )}
      {url && (
        <PaymentWebView
          url={url}
          isApplePayEnabled={method === 'applepay'}
          {...page.webViewHandlers}
        />
      )}
      {page.phase === 'loading' && <PaymentProgress step="opening" />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
