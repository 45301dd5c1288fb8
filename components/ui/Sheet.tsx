import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction } from '@/components/buttons/IconAction';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { tw } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, tw`bg-scrim`]}
      opacity={0.6}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { tw } = useTheme();
  return (
    <View
      style={[style, tw`rounded-t-3xl border border-b-0 border-outlineVariant bg-background`]}
    />
  );
}

export function SheetHandle() {
  const { tw } = useTheme();
  return <View style={tw`my-2.5 h-1 w-10 self-center rounded-full bg-outline`} />;
}

function OpenSheet({ title, onClose, children }: PropsWithChildren<Omit<SheetProps, 'isOpen'>>) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="dialog"
      aria-modal
      aria-label={title}
      style={tw`absolute inset-0`}
    >
      <View style={tw`flex-1`}>
        <BottomSheet
          enablePanDownToClose
          onClose={onClose}
          topInset={insets.top + 24}
          // Otherwise iOS treats the whole sheet as one element and hides its controls.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                tw`w-full max-w-160 gap-3 self-center px-5`,
                { paddingBottom: insets.bottom + 20 },
              ]}
            >
              <View style={tw`-mr-2.5 flex-row items-center`}>
                <AppText variant="heading" role="heading" numberOfLines={2} style={tw`flex-1`}>
                  {title}
                </AppText>
                <IconAction icon="close" label="Close" onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A modal bottom sheet that sizes itself to its content. */
export function Sheet({ isOpen, ...props }: PropsWithChildren<SheetProps>) {
  if (!isOpen) return null;
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}
