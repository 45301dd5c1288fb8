import { useEffect } from 'react';
import { View } from 'react-native';
import type { CameraPermission, CameraPreviewProps, CodeCamera } from '@/adapters/camera';

/** A camera that detects the codes it is given. */
export class FakeCamera implements CodeCamera {
  permission: CameraPermission = 'granted';
  /** What the member answers when the system asks. */
  permissionAnswer: CameraPermission = 'granted';
  settingsOpenCount = 0;
  private readonly previews = new Set<CameraPreviewProps>();

  readonly Preview = createPreview(this.previews);

  getPermission = async () => this.permission;

  requestPermission = async () => (this.permission = this.permissionAnswer);

  openSettings = async () => void this.settingsOpenCount++;

  detectCode(code: string): void {
    for (const preview of this.previews) preview.onCodeDetected(code);
  }

  failToStart(): void {
    for (const preview of this.previews) preview.onError();
  }
}

function createPreview(previews: Set<CameraPreviewProps>) {
  return function FakeCameraPreview(props: CameraPreviewProps) {
    useEffect(() => {
      previews.add(props);
      return () => void previews.delete(props);
    }, [props]);
    return <View testID="camera-preview" />;
  };
}
