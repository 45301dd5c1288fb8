import type { ApiSchema } from '@/api/types';
import { Tag, type TagProps, TagRow } from '@/components/ui/Tag';
import { getTrackNames } from '@/utils/schedule';

export function getSessionTags(session: ApiSchema<'Session'>, isLive: boolean): TagProps[] {
  if (session.isCancelled) return [{ label: 'Cancelled', icon: 'close-circle', tone: 'error' }];
  const tags: TagProps[] = getTrackNames(session).map((label) => ({ label }));
  if (isLive) tags.unshift({ label: 'Live now', icon: 'radio-outline', tone: 'error' });
  if (session.isVirtual)
    tags.push({ label: 'Virtual', icon: 'videocam-outline', tone: 'secondary' });
  return tags;
}

export function SessionTags({ tags }: { tags: TagProps[] }) {
  if (tags.length === 0) return null;
  return (
    <TagRow>
      {tags.map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
    </TagRow>
  );
}
