import type { ApiSchema } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { formatAffiliation } from '@/utils/members';

interface MemberRowProps extends Partial<ListRowProps> {
  member: ApiSchema<'MemberSummary'>;
}

export function MemberRow({ member, ...rowProps }: MemberRowProps) {
  return (
    <ListRow
      leading={<Avatar name={member.displayName} photoUrl={member.photoUrl} />}
      title={member.displayName}
      subtitle={formatAffiliation(member)}
      {...rowProps}
    />
  );
}
