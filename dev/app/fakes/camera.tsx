import { useEffect } from 'react';
import { Platform } from 'react-native';

import type { QrScannerProps } from '@/services/camera/types';

import { createEmitter } from './emitter';
import { createFakePermission } from './permission';
import { PickupCodeList } from './PickupCodeList';

/** `scan(payload)` reports a code to the scanner, if one is on screen. */
export function createFakeCamera() {
  const scans = createEmitter<string>();
  const viewfinder = { isActive: false, hasCodeList: Platform.OS === 'web' };

  function QrScanner({ onScan }: QrScannerProps) {
    useEffect(() => {
      viewfinder.isActive = true;
      const unsubscribe = scans.subscribe(onScan);
      return () => {
        viewfinder.isActive = false;
        unsubscribe();
      };
    }, [onScan]);
    return viewfinder.hasCodeList ? <PickupCodeList onScan={onScan} /> : null;
  }

  return { ...createFakePermission(), QrScanner, viewfinder, scan: scans.emit };
}
