export interface SmsSender {
  /** `phone` is E.164. Rejects if the gateway does not accept the message. */
  send(phone: string, text: string): Promise<void>;
}
