import { CommonActions, type NavigationState } from '@react-navigation/native';

/** A navigation action that opens tracking and drops the screens that led to the order. */
export function showTrackingOverTabs(orderId: string) {
  return (state: NavigationState) =>
    CommonActions.reset({
      index: 1,
      routes: [
        ...state.routes.slice(0, 1).map(({ key, name }) => ({ key, name })),
        { name: 'OrderTracking', params: { orderId } },
      ],
    });
}
