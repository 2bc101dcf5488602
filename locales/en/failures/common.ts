import type { CommonFailureReason } from '@/domain/common/api';

export const commonFailures: Record<CommonFailureReason, string> = {
  invalidRequest: 'Some details weren’t accepted. Check them and try again.',
  signInRequired: 'Sign in to continue.',
  profileRequired: 'Tell us your name to finish signing up.',
  accountDisabled: 'This account is being deleted and can no longer be used.',
  staffOnly: 'Only store staff can do this.',
  notFound: 'We couldn’t find that. It may have been removed.',
  rateLimited: 'Too many tries. Try again in {{retryAfterMinutes}} min.',
  unreachable: 'We couldn’t reach Petik. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
};
