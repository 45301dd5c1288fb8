import type { ApiSchema } from '@/api/types';
import { useChangeRole } from '@/services/members';
import { requestConfirmation } from '@/store/confirmation';

/** Grants or revokes a member's staff role, after a confirmation. */
export function useRoleChange({ id, displayName }: ApiSchema<'MemberSummary'>, isStaff: boolean) {
  const changeRole = useChangeRole(id);
  const confirmation = isStaff
    ? {
        title: `Revoke staff from ${displayName}?`,
        message: 'He loses the console for every event at once, and stays an attendee.',
        confirmLabel: 'Revoke staff',
        isDestructive: true,
      }
    : {
        title: `Make ${displayName} staff?`,
        message: 'Staff can edit or delete every event, see every badge and appoint other staff.',
        confirmLabel: 'Make staff',
      };
  return {
    isPending: changeRole.isPending,
    async confirmRoleChange() {
      if (await requestConfirmation(confirmation))
        changeRole.mutate(isStaff ? 'attendee' : 'staff');
    },
  };
}
