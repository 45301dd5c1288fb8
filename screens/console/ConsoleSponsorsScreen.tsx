import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import { SponsorLogo } from '@/components/content/SponsorLogo';
import { ListRow } from '@/components/ui/ListRow';
import { SPONSOR_TIER_LABELS } from '@/constants/content';
import type { StackScreenProps } from '@/navigators/types';
import { useSponsors } from '@/services/sponsors';

export function ConsoleSponsorsScreen({ navigation, route }: StackScreenProps<'ConsoleSponsors'>) {
  const { eventId } = route.params;
  return (
    <ConsoleListScreen
      title="Sponsors"
      query={useSponsors(eventId)}
      getSearchText={({ name, tier }) => `${name} ${tier}`}
      renderItem={(sponsor) => (
        <ListRow
          leading={<SponsorLogo sponsor={sponsor} />}
          title={sponsor.name}
          subtitle={SPONSOR_TIER_LABELS[sponsor.tier]}
          onPress={() => navigation.navigate('SponsorForm', { eventId, sponsorId: sponsor.id })}
        />
      )}
      emptyState={{
        icon: 'ribbon-outline',
        tone: 'tertiary',
        title: 'No sponsors yet',
        message: 'Add sponsors and partners with their logos and links.',
      }}
      addLabel="Add sponsor"
      onAdd={() => navigation.navigate('SponsorForm', { eventId })}
    />
  );
}
