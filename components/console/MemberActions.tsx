import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native-paper';
import type { ApiSchema } from '@/api/types';
import { formatScanCode } from '@/components/scan/ScanCodeImage';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRoleChange } from '@/hooks/useRoleChange';
import { useOverrideAttendanceMode, useReissueBadge, useRemoveMember } from '@/services/members';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/utils/toast';

type MemberProps = { member: ApiSchema<'EventMember'> };

function ActionRow({ isPending, ...rowProps }: ListRowProps & { isPending: boolean }) {
  return (
    <ListRow
      {...rowProps}
      isDisabled={!useIsOnline() || isPending}
      trailing={isPending && <ActivityIndicator size={18} aria-label="Saving" />}
    />
  );
}

export function AttendanceModeAction({ member: { displayName, registration } }: MemberProps) {
  const overrideMode = useOverrideAttendanceMode(registration.id);
  const isRemote = registration.attendanceMode === 'remote';

  async function switchMode() {
    const isConfirmed =
      registration.checkedInAt === null ||
      (await requestConfirmation({
        title: `Switch ${displayName} to remote?`,
        message: 'His check-in is undone, and he can no longer scan. He keeps his points.',
        confirmLabel: 'Switch',
        isDestructive: true,
      }));
    if (isConfirmed) overrideMode.mutate(isRemote ? 'in_person' : 'remote');
  }

  return (
    <ActionRow
      icon={isRemote ? 'location-outline' : 'videocam-outline'}
      tone="secondary"
      title={isRemote ? 'Switch to in person' : 'Switch to remote'}
      subtitle={isRemote ? 'He gets a badge and can be checked in' : 'He follows the event online'}
      isPending={overrideMode.isPending}
      onPress={switchMode}
    />
  );
}

export function ReissueBadgeAction({ member: { displayName, registration } }: MemberProps) {
  const reissueBadge = useReissueBadge(registration.id);

  async function confirmReissue() {
    const isConfirmed = await requestConfirmation({
      title: `Reissue the badge of ${displayName}?`,
      message: 'His printed badge stops working. The one in his app updates by itself.',
      confirmLabel: 'Reissue',
      isDestructive: true,
    });
    if (isConfirmed)
      reissueBadge.mutate(undefined, { onSuccess: () => showToast('success', 'New badge issued') });
  }

  return (
    <ActionRow
      icon="qr-code-outline"
      title="Reissue badge"
      subtitle={`Now ${formatScanCode(registration.badgeCode)}`}
      isPending={reissueBadge.isPending}
      onPress={confirmReissue}
    />
  );
}

export function RoleAction({ member }: MemberProps) {
  const isStaff = member.role === 'staff';
  const { isPending, confirmRoleChange } = useRoleChange(member, isStaff);
  return (
    <ActionRow
      icon="shield-checkmark-outline"
      tone="tertiary"
      title={isStaff ? 'Revoke staff' : 'Make staff'}
      subtitle="Applies to every event"
      isPending={isPending}
      onPress={confirmRoleChange}
    />
  );
}

export function RemoveMemberAction({ member: { displayName, registration } }: MemberProps) {
  const navigation = useNavigation();
  const removeMember = useRemoveMember(registration.id);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${displayName}?`,
      message:
        "His badge, agenda, connections, attendance and points in this event are deleted, and he can't rejoin. This can't be undone.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeMember.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <ActionRow
      icon="person-remove-outline"
      tone="error"
      title="Remove from event"
      subtitle="He can't rejoin"
      isPending={removeMember.isPending}
      onPress={confirmRemoval}
    />
  );
}
