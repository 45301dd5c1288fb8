import { AppButton } from '@/components/buttons/AppButton';
import { Avatar } from '@/components/ui/Avatar';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useBlockedMembers, useUnblockMember } from '@/services/blocks';

export function BlockedMembersScreen() {
  const isOnline = useIsOnline();
  const unblockMember = useUnblockMember();
  return (
    <Screen title="Blocked members">
      <QueryContent query={useBlockedMembers()}>
        {(members) => (
          <CardList
            data={members}
            keyExtractor={({ id }) => id}
            renderItem={({ item: { id, displayName, photoUrl, chapter } }) => (
              <ListRow
                leading={<Avatar name={displayName} photoUrl={photoUrl} />}
                title={displayName}
                subtitle={chapter}
                action={
                  <AppButton
                    size="small"
                    variant="tonal"
                    label="Unblock"
                    accessibilityLabel={`Unblock ${displayName}`}
                    isDisabled={!isOnline}
                    isPending={unblockMember.isPending && unblockMember.variables === id}
                    onPress={() => unblockMember.mutate(id)}
                  />
                }
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="shield-checkmark-outline"
                title="No one is blocked"
                message="Block a member from his profile or one of his posts to stop seeing his posts and requests."
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
