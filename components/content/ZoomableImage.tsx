import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { IconAction } from '@/components/buttons/IconAction';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/context/ThemeContext';

const MAX_SCALE = 6;
const SCALE_STEP = 1.8;

/** Zooms by pinch and double tap, and by buttons for those who cannot pinch. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const { tw } = useTheme();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [containerSize, setContainerSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState(1);

  function multiplyScale(factor: number) {
    const scale = (zoomRef.current?.getState().scale ?? 1) * factor;
    zoomRef.current?.zoom(Math.min(MAX_SCALE, Math.max(1, scale)));
  }

  return (
    <View
      style={tw`flex-1 overflow-hidden bg-surfaceVariant`}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE} extendGestures>
        <Image
          source={uri}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          // Otherwise the image is decoded at its unzoomed size and blurs when enlarged.
          allowDownscaling={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={fitContainer(aspectRatio, containerSize)}
        />
      </ResumableZoom>
      <Card style={tw`absolute bottom-4 right-5 p-0`}>
        <IconAction icon="add" label="Zoom in" onPress={() => multiplyScale(SCALE_STEP)} />
        <IconAction icon="remove" label="Zoom out" onPress={() => multiplyScale(1 / SCALE_STEP)} />
      </Card>
    </View>
  );
}
