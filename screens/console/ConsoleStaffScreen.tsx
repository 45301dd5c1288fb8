import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { MemberRow } from '@/components/people/MemberRow';
import { CardList } from '@/components/ui/CardList';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRoleChange } from '@/hooks/useRoleChange';
import { useStaffMembers } from '@/services/members';
import { useProfile } from '@/services/profile';

function StaffRow({ member }: { member: ApiSchema<'MemberSummary'> }) {
  const isOnline = useIsOnline();
  const isSelf = useProfile().data?.id === member.id;
  const { isPending, confirmRoleChange } = useRoleChange(member, true);
  if (isSelf) return <MemberRow member={member} trailing={<Tag label="You" tone="neutral" />} />;
  return (
    <MemberRow
      member={member}
      action={
        <AppButton
          size="small"
          variant="destructive"
          label="Revoke"
          accessibilityLabel={`Revoke staff from ${member.displayName}`}
          isPending={isPending}
          isDisabled={!isOnline}
          onPress={confirmRoleChange}
        />
      }
    />
  );
}

export function ConsoleStaffScreen() {
  return (
    <Screen title="Staff">
      <QueryContent query={useStaffMembers()}>
        {(members) => (
          <CardList
            data={members}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <StaffRow member={item} />}
            ListHeaderComponent={
              <Notice message="Staff run every event. To add someone, open him in Members and choose Make staff." />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
