import type { ComponentType } from 'react';

import type { PermissionService } from '@/services/device/types';

export interface QrScannerProps {
  /** Fires repeatedly while a code stays in view. */
  onScan(payload: string): void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
}
