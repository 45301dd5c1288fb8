import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { REPORT_REASON_LABELS } from '@/constants/labels';
import { useTheme } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDismissReports, useSetPostStatus } from '@/services/posts';
import { formatCount } from '@/utils/text';
import { PostCard } from './PostCard';
import { listStatusChanges } from './PostMenu';

interface ModerationCardProps {
  eventId: string;
  item: ApiSchema<'ModerationItem'>;
  onOpenMenu(): void;
}

export function ModerationCard({ eventId, item, onOpenMenu }: ModerationCardProps) {
  const { tw } = useTheme();
  const isOnline = useIsOnline();
  const setStatus = useSetPostStatus(eventId);
  const dismissReports = useDismissReports(eventId);
  const isReported = item.reportCount > 0;
  // A reported post needs one decision, keep or hide; the rest stay in its menu.
  const changes = listStatusChanges(item).filter(
    ({ status }) => !isReported || status === 'hidden',
  );
  // The list recycles this component, so a pending mutation may belong to another item.
  const pendingStatus =
    setStatus.isPending && setStatus.variables.id === item.id && setStatus.variables.status;
  return (
    <PostCard post={item} onOpenMenu={onOpenMenu}>
      <AppText variant="metadata" numberOfLines={2}>
        {item.kind === 'question' ? 'Question in' : 'Comment on'} {item.parentTitle}
      </AppText>
      {isReported && (
        <Notice
          tone="tertiary"
          icon="flag-outline"
          title={formatCount(item.reportCount, 'report')}
          message={item.reportReasons.map((reason) => REPORT_REASON_LABELS[reason]).join(', ')}
        />
      )}
      <View style={tw`mt-1 flex-row flex-wrap gap-2`}>
        {isReported && (
          <AppButton
            label="Keep"
            size="small"
            variant="tonal"
            style={tw`grow`}
            isDisabled={!isOnline}
            isPending={dismissReports.isPending && dismissReports.variables.id === item.id}
            onPress={() => dismissReports.mutate(item)}
          />
        )}
        {changes.map(({ status, title }) => (
          <AppButton
            key={status}
            label={title}
            size="small"
            variant={status === 'hidden' ? 'destructive' : 'tonal'}
            style={tw`grow`}
            isDisabled={!isOnline}
            isPending={pendingStatus === status}
            onPress={() => setStatus.mutate({ ...item, status })}
          />
        ))}
      </View>
    </PostCard>
  );
}
