import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { ScreenProps } from './types';

export interface RouteDefinition<Props> {
  component: ComponentType<Props>;
  /** The route exists only for these users, and leaves the stack when they sign out. */
  access?: 'member' | 'staff';
  /** Avoid native modal presentation: it would cover the app's sheets, dialogs and toasts. */
  options?: NativeStackNavigationOptions;
}

/** A feature's screens on the root stack, by route name. */
export type RouteTable<Routes> = {
  [Name in keyof Routes & keyof ReactNavigation.RootParamList]: RouteDefinition<ScreenProps<Name>>;
};
