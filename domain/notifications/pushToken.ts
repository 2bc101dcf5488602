import type { Member } from '@/domain/accounts/types';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export const MAX_DEVICES_PER_MEMBER = 10;

type TokenFields = Pick<Member, 'pushToken' | 'pushTokens'>;

/** A token without a platform prefix is an FCM token. */
export function parsePushToken(token: string): { platform: PushPlatform; deviceToken: string } {
  return {
    platform: token.startsWith('ios:') ? 'ios' : 'android',
    deviceToken: token.replace(/^(ios|android):/, ''),
  };
}

export function isSameDevice(firstToken: string, secondToken: string): boolean {
  return parsePushToken(firstToken).deviceToken === parsePushToken(secondToken).deviceToken;
}

/** Returns one token per device, oldest first, including a `pushToken` that `pushTokens` lacks. */
export function getPushTokens({ pushToken, pushTokens = [] }: TokenFields): string[] {
  if (!pushToken || pushTokens.some((token) => isSameDevice(token, pushToken))) return pushTokens;
  return [...pushTokens, pushToken];
}
