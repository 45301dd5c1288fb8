import { SponsorLogo } from '@/components/content/SponsorLogo';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/ListRow';
import { ProfileHeader } from '@/components/ui/ProfileHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ProfileSkeleton } from '@/components/ui/Skeleton';
import { Tag, TagRow } from '@/components/ui/Tag';
import { SPONSOR_TIER_LABELS } from '@/constants/content';
import type { StackScreenProps } from '@/navigators/types';
import { useSponsor } from '@/services/sponsors';

export function SponsorDetailScreen({ route }: StackScreenProps<'SponsorDetail'>) {
  const { eventId, sponsorId } = route.params;
  return (
    <Screen title="Sponsor">
      <QueryContent query={useSponsor(eventId, sponsorId)} skeleton={<ProfileSkeleton />}>
        {(sponsor) => (
          <ScrollContent>
            <ProfileHeader
              picture={<SponsorLogo sponsor={sponsor} size={96} />}
              name={sponsor.name}
            >
              <TagRow isCentered>
                <Tag
                  icon="ribbon-outline"
                  tone="tertiary"
                  label={`${SPONSOR_TIER_LABELS[sponsor.tier]} ${sponsor.tier === 'partner' ? 'organization' : 'sponsor'}`}
                />
              </TagRow>
            </ProfileHeader>
            {sponsor.description !== '' && (
              <>
                <SectionLabel>About</SectionLabel>
                <Card>
                  <AppText selectable>{sponsor.description}</AppText>
                </Card>
              </>
            )}
            {sponsor.links.length > 0 && <SectionLabel>Links</SectionLabel>}
            {sponsor.links.map((link, index) => (
              <LinkRow key={index} {...link} />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
