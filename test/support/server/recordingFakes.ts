import type { PushMessage } from '@/functions/src/services/push/types';

// Each fake rejects with its `error` for as long as that is set.

export function createRecordingSmsSender() {
  const sender = {
    messages: [] as { phone: string; text: string }[],
    error: undefined as Error | undefined,
    async send(phone: string, text: string) {
      if (sender.error) throw sender.error;
      sender.messages.push({ phone, text });
    },
  };
  return sender;
}

export function createRecordingPushSender() {
  const sender = {
    messages: [] as (PushMessage & { token: string })[],
    /** Reported as invalid, and not recorded. */
    invalidTokens: new Set<string>(),
    /** Reported as failed, and not recorded. */
    failedTokens: new Set<string>(),
    error: undefined as Error | undefined,
    async send(tokens: string[], message: PushMessage) {
      if (sender.error) throw sender.error;
      const invalidTokens = tokens.filter((token) => sender.invalidTokens.has(token));
      const failedTokens = tokens.filter((token) => sender.failedTokens.has(token));
      for (const token of tokens) {
        if (invalidTokens.includes(token) || failedTokens.includes(token)) continue;
        sender.messages.push({ ...message, token });
      }
      return { invalidTokens, failedTokens };
    },
  };
  return sender;
}

export function createRecordingTokenRevoker() {
  const revoker = {
    authorizationCodes: [] as string[],
    error: undefined as Error | undefined,
    async revoke(authorizationCode: string) {
      if (revoker.error) throw revoker.error;
      revoker.authorizationCodes.push(authorizationCode);
    },
  };
  return revoker;
}
