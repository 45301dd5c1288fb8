import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ComponentType } from 'react';
import { Linking, StyleSheet } from 'react-native';

/** `blocked` is a denial that only the system's settings can lift. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called on nearly every frame that shows a QR code. */
  onCodeDetected(code: string): void;
  onError(): void;
}

export interface CodeCamera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

function convertPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function DeviceCameraPreview({ isTorchOn, onCodeDetected, onError }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCodeDetected(data)}
      onMountError={onError}
    />
  );
}

export const deviceCamera: CodeCamera = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  Preview: DeviceCameraPreview,
};
