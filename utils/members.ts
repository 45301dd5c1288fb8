import type { ApiSchema } from '@/api/types';
import { joinMetadata } from './text';

export const DELETED_MEMBER_NAME = 'Deleted member';

/** "Gamma Delta · President" */
export function formatAffiliation({ chapter, position }: ApiSchema<'MemberSummary'>): string {
  return joinMetadata(chapter, position);
}
