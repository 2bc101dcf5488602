import { useEffect } from 'react';

import type { PaymentWebViewProps } from '@/services/webView/types';

/**
 * The browser preview's WebView. A frame hides its navigations, so
 * `postMessage({ navigationUrl })` stands in for a redirect to a wallet or to the return link.
 */
export function PaymentFrame({ url, shouldLoadUrl, onLoadEnd }: PaymentWebViewProps) {
  useEffect(() => {
    function reportNavigation({ data }: MessageEvent<{ navigationUrl?: string } | null>) {
      if (data?.navigationUrl) shouldLoadUrl(data.navigationUrl);
    }
    window.addEventListener('message', reportNavigation);
    return () => window.removeEventListener('message', reportNavigation);
  }, [shouldLoadUrl]);

  return <iframe title="Payment" src={url} onLoad={onLoadEnd} style={{ flex: 1, border: 0 }} />;
}
