import { useState } from 'react';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { SearchField } from '@/components/inputs/SearchField';
import { SpeakerRow } from '@/components/schedule/SpeakerRow';
import { CardList } from '@/components/ui/CardList';
import { EmptyState, NoSearchResults } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { useSpeakers } from '@/services/speakers';
import { filterBySearch } from '@/utils/search';

type Speaker = ApiSchema<'Speaker'>;

/** Speakers, with a section label (a string) above the featured ones and above the rest. */
function createSpeakerRows(speakers: Speaker[]): (Speaker | string)[] {
  const featuredSpeakers = speakers.filter(({ featured }) => featured);
  const otherSpeakers = speakers.filter(({ featured }) => !featured);
  if (featuredSpeakers.length === 0) return otherSpeakers;
  const otherRows = otherSpeakers.length > 0 ? ['More speakers', ...otherSpeakers] : [];
  return ['Featured', ...featuredSpeakers, ...otherRows];
}

export function SpeakersScreen({ route }: StackScreenProps<'Speakers'>) {
  const { tw } = useTheme();
  const [search, setSearch] = useState('');
  return (
    <Screen title="Speakers">
      <QueryContent query={useSpeakers(route.params.eventId)}>
        {(speakers) => (
          <>
            {speakers.length > 0 && (
              <View style={tw`px-5 pb-3`}>
                <SearchField placeholder="Search speakers" value={search} onChange={setSearch} />
              </View>
            )}
            <CardList
              data={createSpeakerRows(
                filterBySearch(speakers, search, ({ name, title }) => `${name} ${title}`),
              )}
              keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
              getItemType={(row) => typeof row}
              renderItem={({ item }) =>
                typeof item === 'string' ? (
                  <SectionLabel>{item}</SectionLabel>
                ) : (
                  <SpeakerRow speaker={item} />
                )
              }
              ListEmptyComponent={
                speakers.length > 0 ? (
                  <NoSearchResults query={search} />
                ) : (
                  <EmptyState
                    icon="mic-outline"
                    tone="secondary"
                    title="No speakers yet"
                    message="They'll appear here once the organizers announce them."
                  />
                )
              }
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
