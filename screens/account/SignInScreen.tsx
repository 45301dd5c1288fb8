import { ScrollView, View } from 'react-native';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { ConclaveLogo } from '@/components/ui/ConclaveLogo';
import { Notice } from '@/components/ui/Notice';
import { ScreenFrame } from '@/components/ui/Screen';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useSignIn } from '@/hooks/useSignIn';
import { openOrganizationLink } from '@/services/organization';

function LegalLink({ link, children }: { link: 'terms' | 'privacy'; children: string }) {
  const { tw } = useTheme();
  return (
    <AppText
      variant="metadata"
      color="primary"
      role="link"
      style={tw`underline`}
      onPress={() => void openOrganizationLink(link)}
    >
      {children}
    </AppText>
  );
}

export function SignInScreen() {
  const { tw } = useTheme();
  const isShortScreen = useIsShortScreen();
  const isOnline = useIsOnline();
  const { signIn, isPending, errorMessage } = useSignIn();
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={tw`grow items-center justify-center gap-3 p-5`}>
        <View
          style={tw.style('mb-4 rounded-full bg-primaryContainer', isShortScreen ? 'p-7' : 'p-11')}
        >
          <ConclaveLogo size={isShortScreen ? 88 : 132} />
        </View>
        <AppText variant="overline" color="primary">
          Conclave
        </AppText>
        <AppText variant="display" role="heading" style={tw`text-center`}>
          {'Your convention,\nin your pocket'}
        </AppText>
        <AppText color="onSurfaceVariant" style={tw`max-w-68 text-center`}>
          Plan your days, meet brothers from every chapter and never miss a session.
        </AppText>
      </ScrollView>
      <View style={tw`gap-3 px-5 pb-5`}>
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        {!isOnline && (
          <Notice
            tone="tertiary"
            icon="cloud-offline-outline"
            title="Offline"
            message="Connect to sign in."
          />
        )}
        <AppButton
          size="large"
          label="Sign in"
          isPending={isPending}
          isDisabled={!isOnline}
          onPress={signIn}
        />
        <AppText variant="metadata" style={tw`text-center`}>
          By signing in you accept the <LegalLink link="terms">Terms</LegalLink> and{' '}
          <LegalLink link="privacy">Privacy Policy</LegalLink>.
        </AppText>
      </View>
    </ScreenFrame>
  );
}
