import { useState } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { ModerationCard } from '@/components/posts/ModerationCard';
import { PostMenu } from '@/components/posts/PostMenu';
import { PostPageList } from '@/components/posts/PostPageList';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/context/ThemeContext';
import type { StackScreenProps } from '@/navigators/types';
import { type ModerationFilter, type Post, useModerationQueue } from '@/services/posts';

const EMPTY_STATES: Record<ModerationFilter, EmptyStateProps> = {
  reported: {
    icon: 'shield-checkmark-outline',
    title: 'All clear',
    message: 'Questions and comments that members report will wait here.',
  },
  recent: {
    icon: 'chatbubbles-outline',
    title: 'Nothing posted yet',
    message: 'Every question and comment will be listed here, newest first.',
  },
};

export function ModerationScreen({ route }: StackScreenProps<'Moderation'>) {
  const { tw } = useTheme();
  const { eventId } = route.params;
  const [filter, setFilter] = useState<ModerationFilter>('reported');
  const [menuPost, setMenuPost] = useState<Post>();
  return (
    <Screen title="Moderation">
      <View style={tw`px-5 pb-3`}>
        <SegmentedControl<ModerationFilter>
          label="Posts to show"
          options={[
            { value: 'reported', label: 'Reported' },
            { value: 'recent', label: 'Recent' },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PostPageList
        key={filter}
        query={useModerationQueue(eventId, filter)}
        renderPost={(item) => (
          <ModerationCard eventId={eventId} item={item} onOpenMenu={() => setMenuPost(item)} />
        )}
        emptyState={EMPTY_STATES[filter]}
      />
      <PostMenu eventId={eventId} post={menuPost} onClose={() => setMenuPost(undefined)} />
    </Screen>
  );
}
