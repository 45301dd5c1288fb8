import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { CameraPreviewProps } from '@/adapters/camera';
import { getAdapters } from '@/adapters/registry';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/context/ThemeContext';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-3xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-3xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-3xl border-b-4 border-r-4',
];

interface ViewfinderProps extends Omit<CameraPreviewProps, 'isTorchOn'> {
  hint: string;
  isPending: boolean;
  onEnterCode(): void;
}

function OverlayButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
}) {
  const { tw } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={tw`min-h-12 flex-row items-center gap-2 rounded-full border border-onBrand/30 bg-scrim/70 px-4`}
    >
      <Icon name={icon} color="onBrand" />
      <AppText variant="label" color="onBrand">
        {label}
      </AppText>
    </Touchable>
  );
}

/** The full-bleed camera with its brackets and controls. `children` replace the hint. */
export function Viewfinder({
  hint,
  isPending,
  onEnterCode,
  children,
  ...previewProps
}: PropsWithChildren<ViewfinderProps>) {
  const { tw, colors } = useTheme();
  const { Preview } = getAdapters().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Only one preview can hold the camera, and a hidden one would keep scanning.
  const isFocused = useIsFocused();
  return (
    <View style={tw`flex-1 overflow-hidden rounded-t-[28px] bg-brand`}>
      {isFocused && <Preview isTorchOn={isTorchOn} {...previewProps} />}
      <View style={tw`flex-1 items-center justify-center p-5`}>
        <View style={tw`max-h-[250px] w-[250px] flex-1 items-center justify-center`}>
          {CORNER_CLASSES.map((classes) => (
            <View
              key={classes}
              style={tw.style('absolute h-11 w-11 border-primaryFixed', classes)}
            />
          ))}
          {isPending && (
            <ActivityIndicator
              size="large"
              color={colors.primaryFixed}
              aria-label="Checking the code"
            />
          )}
        </View>
      </View>
      <View style={tw`gap-4 px-5 pb-6`}>
        {children ?? (
          <View style={tw`self-center rounded-2xl bg-scrim/70 px-4 py-2`}>
            <AppText color="onBrand" style={tw`text-center`}>
              {hint}
            </AppText>
          </View>
        )}
        <View style={tw`flex-row flex-wrap justify-center gap-3`}>
          <OverlayButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? 'Torch off' : 'Torch'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <OverlayButton icon="keypad-outline" label="Enter code" onPress={onEnterCode} />
        </View>
      </View>
    </View>
  );
}
