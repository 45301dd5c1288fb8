import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction } from '@/components/buttons/IconAction';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';
import { OfflineBanner } from './OfflineBanner';

export interface ScreenProps {
  title: string;
  /** A top-level screen has a large title and no back button. */
  isTopLevel?: boolean;
  /** Controls at the right of the header. */
  actions?: ReactNode;
  /** Pinned below the content and above the keyboard: the main action, or a composer. */
  footer?: ReactNode;
}

/** The page background, safe areas, keyboard avoidance and the tablet width limit. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        tw`flex-1 bg-background`,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      {/* Android is edge to edge, so it needs "padding" as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={tw`w-full max-w-160 flex-1 self-center`}>
        <View style={{ height: Math.max(insets.top, 12) }} />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Screen({
  title,
  isTopLevel,
  actions,
  footer,
  children,
}: PropsWithChildren<ScreenProps>) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <View
        style={tw.style('min-h-15 flex-row items-center pb-2 pr-3', isTopLevel ? 'pl-5' : 'pl-2.5')}
      >
        {!isTopLevel && <IconAction icon="chevron-back" label="Back" onPress={navigation.goBack} />}
        <AppText
          variant={isTopLevel ? 'title' : 'subheading'}
          role="heading"
          numberOfLines={1}
          style={tw`flex-1 pr-2`}
        >
          {title}
        </AppText>
        {actions}
      </View>
      <OfflineBanner />
      <View style={tw`flex-1`}>{children}</View>
      {footer && <View style={tw`gap-2 border-t border-outlineVariant px-5 py-3`}>{footer}</View>}
    </ScreenFrame>
  );
}
