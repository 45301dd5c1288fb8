import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { DownloadRow } from '@/components/console/DownloadRow';
import {
  AttendanceModeAction,
  ReissueBadgeAction,
  RemoveMemberAction,
  RoleAction,
} from '@/components/console/MemberActions';
import { CheckInTag } from '@/components/events/CheckInTag';
import { MemberHeader } from '@/components/people/MemberHeader';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ProfileSkeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StackScreenProps } from '@/navigators/types';
import { useEvent } from '@/services/events';
import { useEventMember, useUndoCheckIn } from '@/services/members';
import { useProfile } from '@/services/profile';
import { useSubmitScan } from '@/services/scan';
import { useCurrentTime, useDeviceTimeZone } from '@/store/deviceTime';
import { formatDayAndTime } from '@/utils/time';

function CheckInRow({ registration }: { registration: ApiSchema<'Registration'> }) {
  const { id, eventId, badgeCode, checkedInAt } = registration;
  const isOnline = useIsOnline();
  const nowMs = useCurrentTime();
  const timeZone = useDeviceTimeZone();
  const checkIn = useSubmitScan({ eventId, intent: 'check_in' });
  const undoCheckIn = useUndoCheckIn();
  if (!checkedInAt) {
    return (
      <AppButton
        icon="checkmark-circle"
        label="Check in"
        isPending={checkIn.isPending}
        isDisabled={!isOnline}
        onPress={() => checkIn.mutate(badgeCode)}
      />
    );
  }
  return (
    <ListRow
      icon="time-outline"
      title="Arrived"
      subtitle={formatDayAndTime(checkedInAt, nowMs, timeZone)}
      action={
        <AppButton
          size="small"
          variant="neutral"
          label="Undo"
          accessibilityLabel="Undo check-in"
          isPending={undoCheckIn.isPending}
          isDisabled={!isOnline}
          onPress={() => undoCheckIn.mutate(id)}
        />
      }
    />
  );
}

export function ConsoleMemberScreen({ route }: StackScreenProps<'ConsoleMember'>) {
  const { eventId, registrationId } = route.params;
  const isHybrid = useEvent(eventId).data?.mode === 'hybrid';
  const userId = useProfile().data?.id;
  return (
    <Screen title="Member">
      <QueryContent query={useEventMember(registrationId)} skeleton={<ProfileSkeleton />}>
        {(member) => (
          <ScrollContent>
            <MemberHeader member={member}>
              <CheckInTag registration={member.registration} />
              {member.role === 'staff' && (
                <Tag label="Staff" icon="shield-checkmark" tone="tertiary" />
              )}
            </MemberHeader>
            {member.registration.attendanceMode === 'in_person' && (
              <>
                <CheckInRow registration={member.registration} />
                <DownloadRow
                  format="pdf"
                  path={`/registrations/${registrationId}/printouts/badge`}
                  icon="print-outline"
                  tone="secondary"
                  title="Print badge"
                  subtitle="4 × 3 in"
                  fileTitle={`${member.displayName} badge`}
                />
                <ReissueBadgeAction member={member} />
              </>
            )}
            {isHybrid && <AttendanceModeAction member={member} />}
            {member.id !== userId && (
              <>
                <SectionLabel>Access</SectionLabel>
                <RoleAction member={member} />
                <RemoveMemberAction member={member} />
              </>
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
