import { PAYMENT_RETURN_URL } from '@/domain/payments/types';

export type UrlClassification =
  | { kind: 'page' | 'return' | 'blocked' }
  /** `urls` are to be tried in order, until an installed app opens one. */
  | { kind: 'externalApp'; urls: string[] };

// 3-D Secure frames load `about:`, `blob:` and `data:` URLs.
const PAGE_SCHEMES = ['https', 'http', 'about', 'blob', 'data'];
const BLOCKED_SCHEMES = ['javascript', 'file', 'content'];
const INTENT_SCHEME = 'intent';

function parseScheme(url: string): string | undefined {
  return /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1]?.toLowerCase();
}

function isOpenable(url: string): boolean {
  const scheme = parseScheme(url);
  const unopenableSchemes = [...BLOCKED_SCHEMES, 'about', 'blob', 'data', INTENT_SCHEME];
  return scheme !== undefined && !unopenableSchemes.includes(scheme);
}

/** Converts `intent://path#Intent;scheme=app;S.browser_fallback_url=url;end` to its two URLs. */
function listIntentUrls(intentUrl: string): string[] {
  const [target = '', fields = ''] = intentUrl.slice(INTENT_SCHEME.length).split('#Intent;');
  // URLSearchParams tolerates the malformed escapes that decodeURIComponent throws on.
  const parameters = new URLSearchParams(fields.replaceAll('&', '%26').replaceAll(';', '&'));
  const scheme = parameters.get('scheme');
  const urls = [scheme && `${scheme}${target}`, parameters.get('S.browser_fallback_url')];
  return urls.flatMap((url) => (url && isOpenable(url) ? [url] : []));
}

export function isPaymentReturnUrl(url: string): boolean {
  return url.split(/\/?[?#]/)[0] === PAYMENT_RETURN_URL;
}

/** Decides what to do with a URL that the payment page navigates to. */
export function classifyUrl(url: string): UrlClassification {
  const scheme = parseScheme(url);
  if (isPaymentReturnUrl(url)) return { kind: 'return' };
  if (!scheme || BLOCKED_SCHEMES.includes(scheme)) return { kind: 'blocked' };
  if (PAGE_SCHEMES.includes(scheme)) return { kind: 'page' };
  return { kind: 'externalApp', urls: scheme === INTENT_SCHEME ? listIntentUrls(url) : [url] };
}
