import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { IconAction } from '@/components/buttons/IconAction';
import { CheckInResultCard } from '@/components/console/CheckInResultCard';
import { CheckInTargetPicker } from '@/components/console/CheckInTargetPicker';
import { CodeScanner } from '@/components/scan/CodeScanner';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/context/ThemeContext';
import { useScanSession } from '@/hooks/useScanSession';
import type { StackScreenProps } from '@/navigators/types';

export function CheckInScannerScreen({ navigation, route }: StackScreenProps<'CheckInScanner'>) {
  const { tw } = useTheme();
  const { eventId } = route.params;
  const [session, setSession] = useState<ApiSchema<'Session'>>();
  const { result, outcome, isPending, submitCode, retryLastCode, clearOutcome } = useScanSession({
    eventId,
    intent: 'check_in',
    sessionId: session?.id,
  });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function changeTarget(target: ApiSchema<'Session'> | undefined) {
    setSession(target);
    clearOutcome();
  }

  function showCode() {
    navigation.navigate(
      'ScanCode',
      session
        ? { type: 'session', id: session.id, name: session.title }
        : { type: 'event', id: eventId, name: 'Welcome! Check in here' },
    );
  }

  const actions = (
    <>
      <AppButton
        size="small"
        variant="text"
        icon="search"
        label="By name"
        onPress={() => navigation.navigate('ConsoleMembers', { eventId, sessionId: session?.id })}
      />
      <IconAction icon="qr-code-outline" label="Show the check-in code" onPress={showCode} />
    </>
  );

  return (
    <Screen title="Check in" actions={actions}>
      <View style={tw`px-5 pb-3`}>
        <CheckInTargetPicker eventId={eventId} session={session} onChange={changeTarget} />
      </View>
      <CodeScanner hint="Scan one badge after another" isPending={isPending} onScan={submitCode}>
        {outcome && (
          <CheckInResultCard
            outcome={outcome}
            key={outcome.member?.id}
            result={result}
            onUndone={clearOutcome}
            onRetry={retryLastCode}
          />
        )}
      </CodeScanner>
    </Screen>
  );
}
