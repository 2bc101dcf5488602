export interface PaymentWebViewProps {
  url: string;
  isApplePayEnabled: boolean;
  /** Asked for every URL, of any scheme. Return false to stop the WebView from loading it. */
  shouldLoadUrl(url: string): boolean;
  onLoadEnd(): void;
  onError(): void;
}
