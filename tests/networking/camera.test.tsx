import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { deviceCamera } from '@/adapters/camera';

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('reads the permission %o as %s', async (response, expectedPermission) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);

  expect(await deviceCamera.getPermission()).toBe(expectedPermission);
});

it("passes on a QR code's text", () => {
  const onCodeDetected = jest.fn();
  render(
    <deviceCamera.Preview isTorchOn={false} onCodeDetected={onCodeDetected} onError={jest.fn()} />,
  );

  screen
    .UNSAFE_getByType(CameraView)
    .props.onBarcodeScanned({ type: 'qr', data: 'CV1-7K2M9XQ4TD' });

  expect(onCodeDetected).toHaveBeenCalledWith('CV1-7K2M9XQ4TD');
});
