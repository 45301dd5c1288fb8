import type { ApiSchema } from '@/api/types';
import { AttendeeMenu } from '@/components/people/AttendeeMenu';
import { CONNECTION_TAGS } from '@/components/people/AttendeeRow';
import { ConnectionButtons } from '@/components/people/ConnectionButtons';
import { MemberHeader } from '@/components/people/MemberHeader';
import { LinkRow, ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ProfileSkeleton, SkeletonGroup, SkeletonRows } from '@/components/ui/Skeleton';
import { Tag, TagRow } from '@/components/ui/Tag';
import { SOCIAL_LINK_TYPES } from '@/constants/labels';
import type { StackScreenProps } from '@/navigators/types';
import { useAttendee } from '@/services/attendees';
import { useEvent } from '@/services/events';
import { joinMetadata } from '@/utils/text';

type AttendeeProfile = ApiSchema<'AttendeeProfile'>;

const UNCONNECTED_STATUSES = ['none', 'requested', 'incoming'];

function StatusTags({ attendee }: { attendee: AttendeeProfile }) {
  const connectionTag = CONNECTION_TAGS[attendee.connectionStatus];
  return (
    <>
      {connectionTag && <Tag {...connectionTag} />}
      {attendee.connectionStatus === 'incoming' && <Tag label="Wants to connect" tone="tertiary" />}
      {attendee.attendanceMode === 'remote' ? (
        <Tag label="Attending remotely" icon="videocam-outline" tone="secondary" />
      ) : (
        <Tag label="Attending in person" icon="location-outline" tone="neutral" />
      )}
      {attendee.isBlocked && <Tag label="Blocked" icon="ban" tone="error" />}
    </>
  );
}

function InterestTags({ attendee: { interests, sharedInterests } }: { attendee: AttendeeProfile }) {
  if (interests.length === 0) return null;
  const otherInterests = interests.filter((interest) => !sharedInterests.includes(interest));
  return (
    <>
      <SectionLabel>
        {joinMetadata(
          'Interests',
          sharedInterests.length > 0 && `${sharedInterests.length} in common`,
        )}
      </SectionLabel>
      <TagRow>
        {sharedInterests.map((interest) => (
          <Tag key={interest} label={interest} icon="sparkles" tone="accent" />
        ))}
        {otherInterests.map((interest) => (
          <Tag key={interest} label={interest} tone="neutral" />
        ))}
      </TagRow>
    </>
  );
}

function SocialLinks({
  attendee: { socialLinks, connectionStatus },
}: {
  attendee: AttendeeProfile;
}) {
  if (UNCONNECTED_STATUSES.includes(connectionStatus)) {
    return (
      <ListRow
        icon="lock-closed-outline"
        tone="neutral"
        title="Links are private"
        subtitle="They are shared once you both agree to connect."
      />
    );
  }
  if (!socialLinks) {
    return (
      <SkeletonGroup hasGutter={false}>
        <SkeletonRows rowCount={1} />
      </SkeletonGroup>
    );
  }
  if (socialLinks.length === 0) {
    return (
      <ListRow
        icon="link-outline"
        tone="neutral"
        title="No links yet"
        subtitle="Links added to this profile will appear here."
      />
    );
  }
  return socialLinks.map(({ type, url }, index) => (
    <LinkRow key={index} url={url} {...SOCIAL_LINK_TYPES[type]} />
  ));
}

export function AttendeeProfileScreen({ route }: StackScreenProps<'AttendeeProfile'>) {
  const { eventId, userId } = route.params;
  const query = useAttendee(eventId, userId);
  const attendee = query.data;
  const isRegistered = !!useEvent(eventId).data?.registration;
  const canConnect =
    attendee &&
    isRegistered &&
    !attendee.isBlocked &&
    UNCONNECTED_STATUSES.includes(attendee.connectionStatus);
  return (
    <Screen
      title="Profile"
      actions={
        attendee &&
        attendee.connectionStatus !== 'self' && (
          <AttendeeMenu eventId={eventId} attendee={attendee} />
        )
      }
      footer={canConnect && <ConnectionButtons eventId={eventId} attendee={attendee} />}
    >
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {(attendee) => (
          <ScrollContent>
            <MemberHeader member={attendee}>
              <StatusTags attendee={attendee} />
            </MemberHeader>
            <InterestTags attendee={attendee} />
            <SectionLabel>Links</SectionLabel>
            <SocialLinks attendee={attendee} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
