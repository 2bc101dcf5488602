import { WebView } from 'react-native-webview';

import type { PaymentWebViewProps } from './types';

export function PaymentWebView(props: PaymentWebViewProps) {
  return (
    <WebView
      source={{ uri: props.url }}
      enableApplePay={props.isApplePayEnabled}
      // URLs outside the whitelist would bypass `shouldLoadUrl`.
      originWhitelist={['*']}
      // Android would open a bank's popup in a view that is never attached.
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={({ url }) => props.shouldLoadUrl(url)}
      onLoadEnd={props.onLoadEnd}
      onError={props.onError}
      // The system can end the page's process while the member is in a bank's app.
      onContentProcessDidTerminate={props.onError}
      onRenderProcessGone={props.onError}
    />
  );
}
