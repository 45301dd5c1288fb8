import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScreenFrame } from '@/components/ui/Screen';
import { useTheme } from '@/context/ThemeContext';
import { useTokenRenewal } from '@/hooks/useTokenRenewal';
import { ProfileFormScreen } from '@/screens/account/ProfileFormScreen';
import { EventListSkeleton } from '@/screens/events/EventListScreen';
import { useProfile } from '@/services/profile';
import { ContentListeners, contentScreens, contentStaffScreens } from './contentScreens';
import { CoreListeners, coreScreens, coreStaffScreens } from './coreScreens';
import { createLinkingOptions } from './linking';
import { liveScreens, liveStaffScreens } from './liveScreens';
import {
  NetworkingListeners,
  networkingScreens,
  networkingStaffScreens,
} from './networkingScreens';
import { navigationRef, Stack } from './stack';

const memberScreens = (
  <>
    {coreScreens}
    {contentScreens}
    {networkingScreens}
    {liveScreens}
  </>
);

const staffScreens = (
  <>
    {coreStaffScreens}
    {contentStaffScreens}
    {networkingStaffScreens}
    {liveStaffScreens}
  </>
);

/** The signed-in app. Profile Setup is the only screen until the profile is complete. */
export function AppNavigator() {
  const { tw, navigationTheme } = useTheme();
  const [linking] = useState(createLinkingOptions);
  const profileQuery = useProfile();
  const profile = profileQuery.data;
  useTokenRenewal();

  if (!profile) {
    return (
      <ScreenFrame>
        <View style={tw`h-15`} />
        <QueryContent query={profileQuery} skeleton={<EventListSkeleton />}>
          {() => null}
        </QueryContent>
      </ScreenFrame>
    );
  }

  return (
    <NavigationContainer
      // A pending link is read on mount, and its screen exists only once the profile is complete.
      key={String(profile.isProfileComplete)}
      ref={navigationRef}
      theme={navigationTheme}
      linking={profile.isProfileComplete ? linking : undefined}
      documentTitle={{ enabled: false }}
    >
      {/* Sheets render in this host, where they can reach the query cache and navigation. */}
      <Portal.Host>
        <CoreListeners />
        <ContentListeners />
        <NetworkingListeners />
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {profile.isProfileComplete ? (
            memberScreens
          ) : (
            <Stack.Screen name="ProfileSetup" component={ProfileFormScreen} />
          )}
          {profile.isProfileComplete && profile.role === 'staff' && staffScreens}
        </Stack.Navigator>
      </Portal.Host>
    </NavigationContainer>
  );
}
