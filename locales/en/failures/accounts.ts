import type { AccountsFailureReason } from '@/domain/accounts/api';

export const accountsFailures: Record<AccountsFailureReason, string> = {
  invalidPhone: 'Enter a Malaysian mobile number, like 12-345 6789.',
  smsFailed: 'We couldn’t send the text message. Please try again.',
  signUpsPaused: 'We can’t text new numbers right now. Please try again tomorrow.',
  wrongCode: 'That code isn’t right. Tries left: {{remainingCount}}.',
  codeExpired: 'That code has expired. Ask for a new one.',
  locked: 'Too many wrong codes. This number is locked for {{retryAfterMinutes}} min.',
  phoneInUse: 'This number belongs to another Petik account. Sign out to use that account.',
  phoneAlreadyLinked: 'Your account already has a mobile number.',
  invalidBirthday: 'Choose a birthday that isn’t in the future.',
  birthdayRecentlyEdited: 'You can change your birthday again on {{nextEditAt, longDate}}.',
  providerInUse: 'That sign-in belongs to another Petik account. Sign out to use that account.',
  providerFailed: 'That sign-in didn’t go through. Please try again.',
};
