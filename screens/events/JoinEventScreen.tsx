import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/requestError';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { AttendanceModeOptions } from '@/components/events/AttendanceModeOptions';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { TextField } from '@/components/inputs/TextField';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { TEXT_STYLES } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StackScreenProps } from '@/navigators/types';
import { joinFormSchema } from '@/schemas/schedule';
import { useJoinEvent } from '@/services/events';

export function JoinEventScreen({ navigation, route }: StackScreenProps<'JoinEvent'>) {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const joinEvent = useJoinEvent();
  const form = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: route.params?.code ?? '' },
  });
  // Set once the server has said that the code belongs to a hybrid event.
  const [hybridEventName, setHybridEventName] = useState<string>();
  const [attendanceMode, setAttendanceMode] = useState<ApiSchema<'AttendanceMode'>>();

  function resetAttendanceChoice() {
    setHybridEventName(undefined);
    setAttendanceMode(undefined);
  }

  const submitCode = form.handleSubmit(({ code }) =>
    joinEvent.mutate(
      { code, attendanceMode },
      {
        onSuccess: ({ id }) =>
          navigation.reset({
            index: 1,
            routes: [{ name: 'EventList' }, { name: 'EventTabs', params: { eventId: id } }],
          }),
        onError(error) {
          if (hasErrorCode(error, 'attendance_mode_required'))
            setHybridEventName(error.problem?.eventName);
          else form.setError('code', { message: getErrorMessage(error) });
        },
      },
    ),
  );

  const joinButton = (
    <AppButton
      size="large"
      label={isOnline ? 'Join event' : 'Connect to join'}
      isPending={joinEvent.isPending}
      isDisabled={!isOnline || (hybridEventName !== undefined && !attendanceMode)}
      onPress={submitCode}
    />
  );

  return (
    <Screen title="Join an event" footer={joinButton}>
      <ScrollView contentContainerStyle={tw`gap-5 px-5 pb-6`} keyboardShouldPersistTaps="handled">
        <AppText color="onSurfaceVariant">
          The six-character code is in your invitation, and posted at the registration desk.
        </AppText>
        <TextField
          control={form.control}
          name="code"
          label="Event code"
          autoFocus={!route.params?.code}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="go"
          onChange={resetAttendanceChoice}
          onSubmitEditing={() => void submitCode()}
          contentStyle={[TEXT_STYLES.title, tw`text-center tracking-[6px]`]}
        />
        {hybridEventName !== undefined && (
          <FieldFrame
            label={`How will you attend ${hybridEventName}?`}
            hint="You can change this until you check in."
          >
            <AttendanceModeOptions value={attendanceMode} onChange={setAttendanceMode} />
          </FieldFrame>
        )}
      </ScrollView>
    </Screen>
  );
}
