import type { RouteTable } from '@/app/navigation/routeTable';

import { HandoverScreen } from './HandoverScreen';
import { ScannerScreen } from './ScannerScreen';
import { SoldOutScreen } from './SoldOutScreen';
import { StaffQueueScreen } from './StaffQueueScreen';

export type StaffRoutes = {
  StaffQueue: undefined;
  StaffScanner: undefined;
  StaffHandover: undefined;
  StaffSoldOut: undefined;
};

export const staffRoutes: RouteTable<StaffRoutes> = {
  // A swipe towards the Paid column must not close the queue.
  StaffQueue: { component: StaffQueueScreen, access: 'staff', options: { gestureEnabled: false } },
  StaffScanner: {
    component: ScannerScreen,
    access: 'staff',
    options: { animation: 'slide_from_bottom' },
  },
  StaffHandover: { component: HandoverScreen, access: 'staff' },
  StaffSoldOut: { component: SoldOutScreen, access: 'staff' },
};
