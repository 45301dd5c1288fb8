import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { SponsorLogo } from '@/components/content/SponsorLogo';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionCardList } from '@/components/ui/SectionCardList';
import { SPONSOR_TIER_LABELS } from '@/constants/content';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { useSponsors } from '@/services/sponsors';

function SponsorCard({ sponsor, onPress }: { sponsor: ApiSchema<'Sponsor'>; onPress(): void }) {
  const { tw } = useTheme();
  const { name, tier, description } = sponsor;
  if (tier !== 'platinum') {
    return (
      <ListRow
        leading={<SponsorLogo sponsor={sponsor} />}
        title={name}
        subtitle={description}
        onPress={onPress}
      />
    );
  }
  return (
    <TouchableCard label={name} onPress={onPress} style={tw`gap-3 rounded-3xl`}>
      <View style={tw`flex-row items-center gap-4`}>
        <SponsorLogo sponsor={sponsor} size={64} />
        <View style={tw`flex-1`}>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </View>
      {description !== '' && (
        <AppText color="onSurfaceVariant" numberOfLines={2}>
          {description}
        </AppText>
      )}
    </TouchableCard>
  );
}

export function SponsorsScreen({ navigation, route }: StackScreenProps<'Sponsors'>) {
  const { eventId } = route.params;
  return (
    <Screen title="Sponsors">
      <QueryContent query={useSponsors(eventId)}>
        {(sponsors) => (
          <SectionCardList
            items={sponsors}
            getSectionLabel={({ tier }) => SPONSOR_TIER_LABELS[tier]}
            renderItem={(sponsor) => (
              <SponsorCard
                sponsor={sponsor}
                onPress={() =>
                  navigation.navigate('SponsorDetail', { eventId, sponsorId: sponsor.id })
                }
              />
            )}
            emptyState={{
              icon: 'ribbon-outline',
              tone: 'secondary',
              title: 'No sponsors yet',
              message: 'Check back to meet the organizations behind this event.',
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
