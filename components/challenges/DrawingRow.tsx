import type { ApiSchema } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { useProfile } from '@/services/profile';
import { DELETED_MEMBER_NAME } from '@/utils/members';
import { joinMetadata } from '@/utils/text';

export function DrawingRow({
  drawing,
  onPress,
}: {
  drawing: ApiSchema<'Drawing'>;
  onPress?(): void;
}) {
  const { prize, winner, drawnAt } = drawing;
  const userId = useProfile().data?.id;
  if (!drawnAt) {
    return (
      <ListRow
        icon="gift-outline"
        tone="tertiary"
        title={prize}
        subtitle="Not drawn yet"
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={winner?.displayName ?? ''} photoUrl={winner?.photoUrl} size={40} />}
      title={prize}
      subtitle={joinMetadata(
        `Won by ${winner?.displayName ?? DELETED_MEMBER_NAME}`,
        winner?.chapter,
      )}
      trailing={winner && winner.id === userId && <Tag label="You won" icon="trophy" tone="gold" />}
      onPress={onPress}
    />
  );
}
