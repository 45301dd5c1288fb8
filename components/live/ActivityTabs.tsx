import { View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/context/ThemeContext';
import type { ActivityTab, SessionActivity } from '@/hooks/useSessionActivity';
import { useEvent } from '@/services/events';

const TABS: { value: ActivityTab; label: string }[] = [
  { value: 'questions', label: 'Q&A' },
  { value: 'polls', label: 'Polls' },
  { value: 'feedback', label: 'Feedback' },
];

interface ActivityTabsProps {
  activity: SessionActivity;
  onPress?(): void;
}

/** Underlined tabs. Polls has a dot while a live poll waits for the member's vote. */
export function ActivityTabs({
  activity: { session, tab, setTab, pollsQuery },
  onPress,
}: ActivityTabsProps) {
  const { tw } = useTheme();
  const canVote = !!useEvent(session.eventId).data?.registration;
  const isVoteDue =
    canVote &&
    pollsQuery.data?.some(
      ({ status, votedOptionIndex }) => status === 'live' && votedOptionIndex === null,
    );
  return (
    <View role="tablist" aria-label="Take part" style={tw`flex-row border-b border-outlineVariant`}>
      {TABS.map(({ value, label }) => {
        const isSelected = value === tab;
        const hasDot = value === 'polls' && isVoteDue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            label={hasDot ? `${label}, a poll is open` : label}
            onPress={() => {
              setTab(value);
              onPress?.();
            }}
            style={tw.style(
              '-mb-px min-h-11 flex-1 flex-row items-center justify-center gap-1.5 border-b-2',
              isSelected ? 'border-primary' : 'border-transparent',
            )}
          >
            <AppText variant="label" color={isSelected ? 'primary' : 'onSurfaceVariant'}>
              {label}
            </AppText>
            {hasDot && <View style={tw`h-2 w-2 rounded-full bg-error`} />}
          </Touchable>
        );
      })}
    </View>
  );
}
