import type { Language } from '@/domain/common/language';
import type { IsoDate } from '@/domain/common/time';

/** The fields of `users/{uid}` that its owner writes directly. The server writes all others. */
export interface MemberSettings {
  name: string;
  dietaryPrefs: string[];
  locationEnabled: boolean;
  pushOrders: boolean;
  pushPromos: boolean;
  /** The language of pushes. */
  language?: Language;
}

export interface Member extends MemberSettings {
  id: string;
  authId: string;
  /** Verified, E.164. */
  phone?: string;
  birthday?: IsoDate;
  /** `MM-DD` of `birthday`, which the birthday job queries. */
  birthdayMonthDay?: string;
  birthdayEditedAt?: Date;
  points: number;
  giftBalanceSen: number;
  referralCode: string;
  /** The referrer's uid. */
  referredBy?: string;
  role: 'member' | 'staff';
  staffStoreId?: string;
  /** The most recently registered of `pushTokens`. */
  pushToken?: string;
  /** One per device, each prefixed with its platform: `ios:<token>` or `android:<token>`. */
  pushTokens?: string[];
  deletionRequestedAt?: Date;
  createdAt: Date;
}
