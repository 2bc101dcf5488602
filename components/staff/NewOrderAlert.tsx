import { useNewOrderAlert } from '@/hooks/staff/useNewOrderAlert';

/** Mounted outside the queue, so that staff hear a new order on any screen. */
export function NewOrderAlert() {
  useNewOrderAlert();
  return null;
}
