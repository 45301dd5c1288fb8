import { useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '@/components/inputs/SearchField';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useAttendees } from '@/services/attendees';
import { formatCount } from '@/utils/text';
import { AttendeeRow } from './AttendeeRow';
import { PagedMemberList } from './PagedMemberList';

export function AttendeeDirectory({ eventId }: { eventId: string }) {
  const { tw } = useTheme();
  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(searchInput.trim());
  const query = useAttendees(eventId, search);
  const totalCount = query.data?.pages[0]?.totalCount;
  return (
    <>
      <View style={tw`px-5 pb-3`}>
        <SearchField
          placeholder="Name, chapter or interest"
          value={searchInput}
          onChange={setSearchInput}
        />
      </View>
      <PagedMemberList
        query={query}
        search={search}
        header={
          totalCount ? (
            <AppText variant="overline">{formatCount(totalCount, 'brother')}</AppText>
          ) : undefined
        }
        renderItem={(attendee) => <AttendeeRow eventId={eventId} attendee={attendee} />}
        emptyState={{
          icon: 'people-outline',
          title: 'Nobody here yet',
          message: 'Brothers appear as they join with the event code.',
        }}
      />
    </>
  );
}
