import type { RouteTable } from '@/app/navigation/routeTable';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { LinkPhoneScreen } from './LinkPhoneScreen';
import { PrivacyNoticeScreen } from './PrivacyNoticeScreen';
import { SignInScreen } from './SignInScreen';

export type AccountsRoutes = {
  /** Goes back once the user is a member. */
  SignIn: undefined;
  EditProfile: undefined;
  LinkPhone: undefined;
  DeleteAccount: undefined;
  PrivacyNotice: undefined;
};

export const accountsRoutes: RouteTable<AccountsRoutes> = {
  SignIn: { component: SignInScreen, options: { animation: 'slide_from_bottom' } },
  EditProfile: { component: EditProfileScreen, access: 'member' },
  LinkPhone: { component: LinkPhoneScreen, access: 'member' },
  DeleteAccount: { component: DeleteAccountScreen, access: 'member' },
  PrivacyNotice: { component: PrivacyNoticeScreen },
};
