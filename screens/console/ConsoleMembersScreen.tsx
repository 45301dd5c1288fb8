import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { SearchField } from '@/components/inputs/SearchField';
import { MemberRow } from '@/components/people/MemberRow';
import { PagedMemberList } from '@/components/people/PagedMemberList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useTheme } from '@/context/ThemeContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StackScreenProps } from '@/navigators/types';
import { type MemberFilter, useEventMembers } from '@/services/members';
import { useSubmitScan } from '@/services/scan';
import { useSession } from '@/services/sessions';

const FILTERS: { value: MemberFilter | undefined; label: string }[] = [
  { value: undefined, label: 'All' },
  { value: 'not_checked_in', label: 'Not checked in' },
  { value: 'checked_in', label: 'Checked in' },
  { value: 'remote', label: 'Remote' },
];

function EventMemberRow({
  member,
  sessionId,
}: {
  member: ApiSchema<'EventMember'>;
  sessionId?: string;
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {
    id: registrationId,
    eventId,
    attendanceMode,
    badgeCode,
    checkedInAt,
  } = member.registration;
  const checkIn = useSubmitScan({ eventId, intent: 'check_in', sessionId });
  const isCheckedIn = sessionId ? checkIn.isSuccess : checkedInAt !== null;
  const tag =
    attendanceMode === 'remote' ? (
      <Tag label="Remote" tone="secondary" />
    ) : (
      isCheckedIn && <Tag label="Checked in" />
    );
  return (
    <MemberRow
      member={member}
      trailing={tag}
      trailingIcon={null}
      action={
        !tag && (
          <AppButton
            size="small"
            label="Check in"
            accessibilityLabel={`Check in ${member.displayName}`}
            isPending={checkIn.isPending}
            isDisabled={!isOnline}
            onPress={() => checkIn.mutate(badgeCode)}
          />
        )
      }
      onPress={() => navigation.navigate('ConsoleMember', { eventId, registrationId })}
    />
  );
}

function SessionNotice({ eventId, sessionId }: { eventId: string; sessionId: string }) {
  const title = useSession(eventId, sessionId).data?.title ?? 'the session';
  return <Notice icon="enter-outline" message={`Checking in at the door of ${title}`} />;
}

/** With `sessionId`, "Check in" records attendance of that session. */
export function ConsoleMembersScreen({ navigation, route }: StackScreenProps<'ConsoleMembers'>) {
  const { tw } = useTheme();
  const { eventId, sessionId } = route.params;
  const [searchInput, setSearchInput] = useState('');
  const [filter, setFilter] = useState<MemberFilter>();
  const search = useDebouncedValue(searchInput.trim());
  const query = useEventMembers(eventId, search, filter);
  return (
    <Screen
      title="Members"
      actions={
        <AppButton
          size="small"
          variant="text"
          icon="shield-checkmark-outline"
          label="Staff"
          onPress={() => navigation.navigate('ConsoleStaff')}
        />
      }
    >
      <View style={tw`gap-2 px-5`}>
        {sessionId && <SessionNotice eventId={eventId} sessionId={sessionId} />}
        <SearchField
          placeholder="Search by name or chapter"
          value={searchInput}
          onChange={setSearchInput}
        />
      </View>
      <View role="radiogroup" aria-label="Filter members" style={tw`py-2`}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`gap-2 px-5`}
        >
          {FILTERS.map(({ value, label }) => (
            <ChoiceChip
              key={label}
              label={label}
              isSelected={filter === value}
              onPress={() => setFilter(value)}
            />
          ))}
        </ScrollView>
      </View>
      <PagedMemberList
        key={filter}
        query={query}
        search={search}
        // The key stops a recycled row from keeping another member's check-in state.
        renderItem={(member) => (
          <EventMemberRow key={member.id} member={member} sessionId={sessionId} />
        )}
        emptyState={{
          icon: 'people-outline',
          tone: 'secondary',
          title: filter ? 'Nobody here' : 'No members yet',
          message: filter
            ? 'No member matches this filter.'
            : 'Share the event code, and they appear as they join.',
        }}
      />
    </Screen>
  );
}
