import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { AppText } from './AppText';

interface ProfileHeaderProps {
  /** A 96-point avatar or logo. */
  picture: ReactNode;
  name: string;
  metadata?: string;
}

/** The top of a member's, speaker's or sponsor's screen. Tags go in `children`. */
export function ProfileHeader({
  picture,
  name,
  metadata,
  children,
}: PropsWithChildren<ProfileHeaderProps>) {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center gap-3 py-2`}>
      {picture}
      <View style={tw`gap-1 self-stretch`}>
        <AppText variant="title" role="heading" style={tw`text-center`}>
          {name}
        </AppText>
        {!!metadata && (
          <AppText color="onSurfaceVariant" style={tw`text-center`}>
            {metadata}
          </AppText>
        )}
      </View>
      {children && <View style={tw`gap-3 self-stretch`}>{children}</View>}
    </View>
  );
}
