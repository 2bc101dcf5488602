import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { createPermissionService } from '@/services/device/permissions';

import type { CameraService, QrScannerProps } from './types';

function QrScanner({ onScan }: QrScannerProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const camera: CameraService = {
  ...createPermissionService(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  QrScanner,
};
