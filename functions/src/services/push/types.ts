export interface PushMessage {
  title: string;
  body: string;
  /** Delivered to the app's `onMessage` and tap handlers. */
  data: Record<string, string>;
}

export interface PushSender {
  /** `tokens` have the format of `Member.pushTokens`. Rejects on a failure worth retrying. */
  send(tokens: string[], message: PushMessage): Promise<{ invalidTokens: string[] }>;
}
