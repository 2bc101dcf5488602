import type { EmptyObject, Endpoint } from '@/domain/common/api';
import type { IsoDate } from '@/domain/common/time';

export interface AccountsApi {
  requestCode: Endpoint<{ phone: string }, EmptyObject>;
  verifyCode: Endpoint<{ phone: string; code: string }, { customToken: string }>;
  createProfile: Endpoint<{ name: string; birthday?: IsoDate; referralCode?: string }, EmptyObject>;
}

export type AccountsFailureReason = 'invalidPhone' | 'locked';
