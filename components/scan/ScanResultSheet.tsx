import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { Confetti } from '@/components/challenges/Confetti';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/context/ThemeContext';
import { formatAffiliation } from '@/utils/members';
import type { ScanOutcome } from '@/utils/scanOutcomes';
import { formatCount } from '@/utils/text';
import { OutcomePicture } from './OutcomePicture';

interface ScanResultSheetProps {
  eventId: string;
  outcome: ScanOutcome;
  result?: ApiSchema<'ScanResult'>;
  onRetry(): void;
  onClose(): void;
}

export function ScanResultSheet({
  eventId,
  outcome,
  result,
  onRetry,
  onClose,
}: ScanResultSheetProps) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { title, message, member, earnedPoints } = outcome;

  function getAction(): { label: string; openScreen?(): void } {
    if (result?.outcome === 'connection') {
      const userId = result.connection.attendee.id;
      return {
        label: 'View profile',
        openScreen: () => navigation.navigate('AttendeeProfile', { eventId, userId }),
      };
    }
    if (result?.outcome === 'challenge') {
      return {
        label: 'See challenges',
        openScreen: () => navigation.navigate('Challenges', { eventId }),
      };
    }
    if (result?.outcome === 'session_check_in') {
      const { sessionId } = result;
      return {
        label: 'Open session',
        openScreen: () => navigation.navigate('SessionDetail', { eventId, sessionId }),
      };
    }
    return { label: result ? 'Done' : 'Scan again' };
  }

  const { label, openScreen } = getAction();
  return (
    <Sheet title={title} isOpen onClose={onClose}>
      <View accessible aria-live="polite" style={tw`items-center gap-1 pb-3`}>
        {earnedPoints !== undefined && <Confetti />}
        <View style={tw`mb-2`}>
          <OutcomePicture outcome={outcome} size={96} />
        </View>
        {member && (
          <>
            <AppText variant="title" style={tw`text-center`}>
              {member.displayName}
            </AppText>
            <AppText variant="metadata" style={tw`mb-1 text-center`}>
              {formatAffiliation(member)}
            </AppText>
          </>
        )}
        {earnedPoints !== undefined && (
          <AppText
            variant="display"
            color="tertiary"
          >{`+${formatCount(earnedPoints, 'point')}`}</AppText>
        )}
        <AppText style={tw`text-center text-[15px]`}>{message}</AppText>
      </View>
      {outcome.isRetryable ? (
        <AppButton size="large" label="Try again" onPress={onRetry} />
      ) : (
        <AppButton
          size="large"
          label={label}
          onPress={() => {
            onClose();
            openScreen?.();
          }}
        />
      )}
    </Sheet>
  );
}
