import type { EmptyObject, Endpoint } from '@/domain/common/api';
import type { Language } from '@/domain/common/language';
import type { IsoDate } from '@/domain/common/time';

export interface PhoneVerification {
  phone: string;
  code: string;
}

export interface NewProfile {
  name: string;
  birthday?: IsoDate;
  referralCode?: string;
  language?: Language;
}

export interface AccountsApi {
  requestCode: Endpoint<{ phone: string; language?: Language }, EmptyObject>;
  verifyCode: Endpoint<PhoneVerification, { customToken: string }>;
  createProfile: Endpoint<NewProfile, EmptyObject>;
  /** Deletes the caller's Auth user if it has no profile, which frees its phone or provider ID. */
  cancelSignUp: Endpoint<EmptyObject, EmptyObject>;
  setBirthday: Endpoint<{ birthday: IsoDate }, EmptyObject>;
  /** Adds a number to an Apple or Google account. `code` comes from `requestCode`. */
  linkPhone: Endpoint<PhoneVerification, EmptyObject>;
  requestDeletion: Endpoint<{ appleAuthorizationCode?: string }, EmptyObject>;
}

export type AccountsFailureReason =
  | 'invalidPhone'
  | 'smsFailed'
  | 'signUpsPaused'
  | 'wrongCode'
  | 'codeExpired'
  | 'locked'
  | 'phoneInUse'
  | 'phoneAlreadyLinked'
  | 'invalidBirthday'
  | 'birthdayRecentlyEdited'
  // The app assigns these two, from the errors of Apple and Google sign-in.
  | 'providerInUse'
  | 'providerFailed';
