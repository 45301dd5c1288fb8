import type { PropsWithChildren } from 'react';
import type { ApiSchema } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { ProfileHeader } from '@/components/ui/ProfileHeader';
import { TagRow } from '@/components/ui/Tag';
import { formatAffiliation } from '@/utils/members';

/** A member's photo, name and affiliation, above the tags in `children`. */
export function MemberHeader({
  member,
  children,
}: PropsWithChildren<{ member: ApiSchema<'MemberSummary'> }>) {
  return (
    <ProfileHeader
      picture={<Avatar name={member.displayName} photoUrl={member.photoUrl} size={96} />}
      name={member.displayName}
      metadata={formatAffiliation(member)}
    >
      {children && <TagRow isCentered>{children}</TagRow>}
    </ProfileHeader>
  );
}
