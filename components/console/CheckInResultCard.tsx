import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { OutcomePicture } from '@/components/scan/OutcomePicture';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/context/ThemeContext';
import { useUndoCheckIn, useUndoSessionCheckIn } from '@/services/members';
import type { ScanOutcome } from '@/utils/scanOutcomes';
import { joinMetadata } from '@/utils/text';
import { showToast } from '@/utils/toast';

interface CheckInResultCardProps {
  outcome: ScanOutcome;
  result?: ApiSchema<'ScanResult'>;
  onUndone(): void;
  onRetry(): void;
}

/** The last scan's outcome. It leaves the camera running, and the next scan replaces it. */
export function CheckInResultCard({ outcome, result, onUndone, onRetry }: CheckInResultCardProps) {
  const { tw } = useTheme();
  const undoCheckIn = useUndoCheckIn();
  const undoSessionCheckIn = useUndoSessionCheckIn();
  const { title, message, member, tone, isRetryable } = outcome;
  const color = tone === 'error' || tone === 'tertiary' ? tone : 'primary';
  const announcement = joinMetadata(title, member?.displayName, message);
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  function handleUndone() {
    showToast('success', 'Check-in undone', member?.displayName);
    onUndone();
  }

  function undoScan() {
    const options = { onSuccess: handleUndone };
    if (result?.outcome === 'event_check_in') {
      undoCheckIn.mutate(result.member.registration.id, options);
    } else if (result?.outcome === 'session_check_in') {
      undoSessionCheckIn.mutate({ sessionId: result.sessionId, userId: result.member.id }, options);
    }
  }

  return (
    <Card style={tw`flex-row items-center gap-3 rounded-3xl border-2 border-${color} pr-3`}>
      <OutcomePicture outcome={outcome} size={60} />
      <View accessible style={tw`flex-1 gap-0.5`}>
        <AppText variant="overline" color={color}>
          {title}
        </AppText>
        {member && (
          <AppText variant="subheading" numberOfLines={2}>
            {member.displayName}
          </AppText>
        )}
        <AppText variant="metadata" numberOfLines={4}>
          {message}
        </AppText>
      </View>
      {isRetryable && <AppButton size="small" variant="tonal" label="Retry" onPress={onRetry} />}
      {result && !result.isRepeat && (
        <AppButton
          size="small"
          variant="neutral"
          label="Undo"
          isPending={undoCheckIn.isPending || undoSessionCheckIn.isPending}
          onPress={undoScan}
        />
      )}
    </Card>
  );
}
