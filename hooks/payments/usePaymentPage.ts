import { useState } from 'react';

import { useCallable } from '@/hooks/common/useCallable';
import { useServices } from '@/hooks/common/useRuntime';
import type { LinkService } from '@/services/device/types';
import { classifyUrl } from '@/services/webView/classifyUrl';

/** `returned`: the page has ended with the return deep link, and the result is still unknown. */
type PagePhase = 'loading' | 'loaded' | 'loadFailed' | 'returned';

async function openFirstUrl(links: LinkService, urls: string[]): Promise<boolean> {
  for (const url of urls) {
    const [result] = await Promise.allSettled([links.openUrl(url)]);
    if (result.status === 'fulfilled') return true;
  }
  return false;
}

/** The state of the hosted payment page, and the handlers for its WebView. */
export function usePaymentPage(paymentId: string) {
  const { links } = useServices();
  const { mutate: syncPayment, isPending: isSyncing } = useCallable('syncPayment');
  const [phase, setPhase] = useState<PagePhase>('loading');
  const [isAppMissing, setIsAppMissing] = useState(false);

  function shouldLoadUrl(url: string): boolean {
    const classification = classifyUrl(url);
    if (classification.kind === 'return') {
      setPhase('returned');
      syncPayment({ paymentId });
    } else if (classification.kind === 'externalApp') {
      void openFirstUrl(links, classification.urls).then((isOpen) => setIsAppMissing(!isOpen));
    }
    return classification.kind === 'page';
  }

  return {
    phase,
    isSyncing,
    isAppMissing,
    reload() {
      setIsAppMissing(false);
      setPhase('loading');
    },
    webViewHandlers: {
      shouldLoadUrl,
      onLoadEnd: () => setPhase((current) => (current === 'loading' ? 'loaded' : current)),
      onError: () => setPhase((current) => (current === 'returned' ? current : 'loadFailed')),
    },
  };
}
