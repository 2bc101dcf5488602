import { useEffect } from 'react';
import { View } from 'react-native';

import type { PaymentWebViewProps } from '@/services/webView/types';

/** `props` holds the mounted WebView's props, through which a test plays the payment page. */
export function createFakeWebView() {
  const webView: { props?: PaymentWebViewProps } = {};
  function setProps(props?: PaymentWebViewProps) {
    webView.props = props;
  }

  function PaymentWebView(props: PaymentWebViewProps) {
    useEffect(() => {
      setProps(props);
      return () => setProps(undefined);
    });
    return <View />;
  }
  return { webView, PaymentWebView };
}
