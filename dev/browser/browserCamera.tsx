// expo-camera's web build downloads its decoder from a CDN. This one gets it from Metro.
import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useRef } from 'react';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';
import type { CameraPermission, CameraPreviewProps, CodeCamera } from '@/adapters/camera';

const FRAME_INTERVAL_MS = 200;
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

let permission: CameraPermission = 'undetermined';

prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function decodeFrame(video: HTMLVideoElement): Promise<string[]> {
  const { videoWidth: width, videoHeight: height } = video;
  const canvas = width > 0 ? new OffscreenCanvas(width, height).getContext('2d') : null;
  if (!canvas) return [];
  canvas.drawImage(video, 0, 0);
  const barcodes = await readBarcodes(canvas.getImageData(0, 0, width, height), {
    formats: ['QRCode'],
  });
  return barcodes.map(({ text }) => text);
}

function BrowserCameraPreview({ onCodeDetected, onError }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleCode = useEffectEvent(onCodeDetected);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    const streamPromise = openStream();
    streamPromise.then(
      (stream) => (video.srcObject = stream),
      () => handleError(),
    );
    const timer = setInterval(async () => {
      for (const code of await decodeFrame(video)) handleCode(code);
    }, FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      streamPromise.then(closeStream, () => undefined);
    };
  }, []);

  return <video ref={videoRef} autoPlay muted playsInline aria-hidden style={VIDEO_STYLE} />;
}

export const browserCamera: CodeCamera = {
  getPermission: async () => permission,
  async requestPermission() {
    try {
      closeStream(await openStream());
      permission = 'granted';
    } catch {
      permission = 'denied';
    }
    return permission;
  },
  // A page cannot open the browser's settings, and `blocked` is never reported.
  openSettings: async () => undefined,
  Preview: BrowserCameraPreview,
};
