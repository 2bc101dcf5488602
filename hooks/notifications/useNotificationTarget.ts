import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { use, useCallback } from 'react';

import type { NotificationTarget } from '@/domain/notifications/target';

type RootRoutes = ReactNavigation.RootParamList;
type Route = {
  [Name in keyof RootRoutes]: { name: Name; params: RootRoutes[Name] };
}[keyof RootRoutes];

function getRoute(target: NotificationTarget): Route {
  switch (target.target) {
    case 'order':
      return { name: 'OrderTracking', params: { orderId: target.orderId } };
    case 'supportTicket':
      return { name: 'SupportThread', params: { ticketId: target.ticketId } };
    case 'giftCard':
      return { name: 'GiftCardDetail', params: { giftCardId: target.giftCardId } };
    case 'vouchers':
      return { name: 'Tabs', params: { screen: 'Rewards' } };
    case 'notifications':
      return { name: 'Notifications', params: undefined };
  }
}

/** Navigation to what a notification refers to. It works outside any screen. */
export function useNotificationTarget() {
  const navigation = use(NavigationContainerRefContext);

  const isTargetOpen = useCallback(
    (target: NotificationTarget): boolean => {
      const currentRoute = navigation?.getCurrentRoute();
      if (target.target === 'vouchers') return currentRoute?.name === 'Rewards';
      const { name, params = {} } = getRoute(target);
      const currentParams: Record<string, unknown> = { ...currentRoute?.params };
      const hasParams = Object.entries(params).every(
        ([key, value]) => currentParams[key] === value,
      );
      return currentRoute?.name === name && hasParams;
    },
    [navigation],
  );

  const openTarget = useCallback(
    (target: NotificationTarget): void => {
      if (isTargetOpen(target)) return;
      const { name, params } = getRoute(target);
      // Pushing keeps the screen underneath, with anything typed into it.
      navigation?.dispatch(
        name === 'Tabs'
          ? CommonActions.navigate(name, params, { pop: true })
          : StackActions.push(name, params),
      );
    },
    [isTargetOpen, navigation],
  );

  return { isTargetOpen, openTarget };
}
