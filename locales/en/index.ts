import { accounts } from './accounts';
import { cart } from './cart';
import { common } from './common';
import { giftCards } from './giftCards';
import { home } from './home';
import { loyalty } from './loyalty';
import { menu } from './menu';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { orders } from './orders';
import { payments } from './payments';
import { privacy } from './privacy';
import { profile } from './profile';
import { staff } from './staff';
import { stores } from './stores';
import { support } from './support';
import { accountsFailures } from './failures/accounts';
import { commonFailures } from './failures/common';
import { giftCardsFailures } from './failures/giftCards';
import { loyaltyFailures } from './failures/loyalty';
import { ordersFailures } from './failures/orders';
import { paymentsFailures } from './failures/payments';
import { supportFailures } from './failures/support';

export const en = {
  accounts,
  cart,
  common,
  giftCards,
  home,
  loyalty,
  menu,
  navigation,
  notifications,
  orders,
  payments,
  privacy,
  profile,
  staff,
  stores,
  support,
  failures: {
    ...accountsFailures,
    ...commonFailures,
    ...giftCardsFailures,
    ...loyaltyFailures,
    ...ordersFailures,
    ...paymentsFailures,
    ...supportFailures,
  },
};
