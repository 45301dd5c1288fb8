import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { ProfileHeader } from '@/components/ui/ProfileHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ProfileSkeleton } from '@/components/ui/Skeleton';
import { Tag, TagRow } from '@/components/ui/Tag';
import { useProfile } from '@/services/profile';
import { joinMetadata } from '@/utils/text';

/** The member's own profile and account rows. Rows of the open event go in `children`. */
export function AccountOverview({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  return (
    <QueryContent query={useProfile()} skeleton={<ProfileSkeleton />}>
      {(profile) => (
        <ScrollContent>
          <ProfileHeader
            picture={<Avatar name={profile.displayName} photoUrl={profile.photoUrl} size={96} />}
            name={profile.displayName}
            metadata={joinMetadata(profile.chapter, profile.position)}
          >
            {profile.interests.length > 0 && (
              <TagRow isCentered>
                {profile.interests.map((interest) => (
                  <Tag key={interest} label={interest} tone="neutral" />
                ))}
              </TagRow>
            )}
          </ProfileHeader>
          {children}
          <SectionLabel>Account</SectionLabel>
          <ListRow
            icon="create-outline"
            title="Edit profile"
            onPress={() => navigation.navigate('ProfileEdit')}
          />
          <ListRow
            icon="settings-outline"
            tone="secondary"
            title="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </ScrollContent>
      )}
    </QueryContent>
  );
}
