import { useEffect, useEffectEvent, useState } from 'react';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { IconAction } from '@/components/buttons/IconAction';
import { DrawingStage } from '@/components/console/DrawingStage';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonBlock, SkeletonGroup } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StackScreenProps } from '@/navigators/types';
import { useDrawWinner, useStaffDrawing, useVoidWin } from '@/services/drawings';
import { requestConfirmation } from '@/store/confirmation';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { playHaptic } from '@/utils/haptics';
import { DELETED_MEMBER_NAME } from '@/utils/members';
import { formatDayAndTime } from '@/utils/time';

const COUNTDOWN_SECONDS = 3;

type StaffDrawing = ApiSchema<'StaffDrawing'>;

/** The request follows the countdown, so that the winner's phone does not spoil the reveal. */
function useDrawingCountdown(drawingId: string) {
  const drawWinner = useDrawWinner(drawingId);
  const [remainingSeconds, setRemainingSeconds] = useState<number>();
  const sendRequest = useEffectEvent(() =>
    drawWinner.mutate(undefined, {
      onSuccess: () => playHaptic('success'),
      onSettled: () => setRemainingSeconds(undefined),
    }),
  );

  useEffect(() => {
    if (remainingSeconds === undefined) return;
    if (remainingSeconds === 0) return sendRequest();
    playHaptic('selection');
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return { remainingSeconds, startCountdown: () => setRemainingSeconds(COUNTDOWN_SECONDS) };
}

function VoidButton({ winId, winnerName }: { winId: string; winnerName: string }) {
  const isOnline = useIsOnline();
  const voidWin = useVoidWin();

  async function confirmVoid() {
    const isConfirmed = await requestConfirmation({
      title: `Void the win of ${winnerName}?`,
      message: "He is told, and can't win this prize again. The record stays, and you can redraw.",
      confirmLabel: 'Void win',
      isDestructive: true,
    });
    if (isConfirmed) voidWin.mutate(winId);
  }

  return (
    <AppButton
      variant="neutral"
      label="Not here? Void and redraw"
      isPending={voidWin.isPending}
      isDisabled={!isOnline}
      onPress={confirmVoid}
    />
  );
}

function VoidedWins({ voidedWins }: Pick<StaffDrawing, 'voidedWins'>) {
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  if (voidedWins.length === 0) return null;
  return (
    <>
      <SectionLabel>Voided</SectionLabel>
      {voidedWins.map(({ id, winner, voidedAt }) => (
        <ListRow
          key={id}
          leading={
            <Avatar name={winner?.displayName ?? ''} photoUrl={winner?.photoUrl} size={40} />
          }
          title={winner?.displayName ?? DELETED_MEMBER_NAME}
          subtitle={formatDayAndTime(voidedAt, nowMs, timeZone)}
        />
      ))}
    </>
  );
}

export function DrawingRunnerScreen({ navigation, route }: StackScreenProps<'DrawingRunner'>) {
  const { drawingId } = route.params;
  const isOnline = useIsOnline();
  const query = useStaffDrawing(drawingId);
  const { remainingSeconds, startCountdown } = useDrawingCountdown(drawingId);
  const isDrawing = remainingSeconds !== undefined;

  function renderFooter({ winId, winner, eligibleCount, voidedWins }: StaffDrawing) {
    if (winId && !isDrawing)
      return <VoidButton winId={winId} winnerName={winner?.displayName ?? DELETED_MEMBER_NAME} />;
    return (
      <>
        {eligibleCount === 0 && !winId && (
          <Notice
            tone="tertiary"
            message="Nobody can win yet. Members enter by earning the points set in Event details, and each can win only once."
          />
        )}
        <AppButton
          size="large"
          icon="sparkles"
          label={voidedWins.length > 0 ? 'Redraw' : 'Draw the winner'}
          isPending={isDrawing}
          isDisabled={!isOnline || eligibleCount === 0}
          onPress={startCountdown}
        />
      </>
    );
  }

  const skeleton = (
    <SkeletonGroup>
      <SkeletonBlock classes="h-140 rounded-[32px]" />
    </SkeletonGroup>
  );
  return (
    <Screen
      title="Prize drawing"
      actions={
        <IconAction
          icon="create-outline"
          label="Edit drawing"
          isDisabled={isDrawing}
          onPress={() => navigation.navigate('DrawingForm', route.params)}
        />
      }
      footer={query.data && renderFooter(query.data)}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {(drawing) => (
          <ScrollContent>
            <DrawingStage drawing={drawing} remainingSeconds={remainingSeconds} />
            <VoidedWins voidedWins={drawing.voidedWins} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
