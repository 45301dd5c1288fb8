import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { AppButton } from '@/components/buttons/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/context/ThemeContext';
import { useIsStaff } from '@/services/profile';
import { PollCard } from './PollCard';

interface PollListProps {
  session: ApiSchema<'Session'>;
  polls: ApiSchema<'Poll'>[];
}

export function PollList({ session: { id: sessionId, eventId }, polls }: PollListProps) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isStaff = useIsStaff();
  return (
    <View style={tw`gap-6`}>
      {polls.length === 0 && (
        <EmptyState
          isCompact
          icon="stats-chart-outline"
          tone="secondary"
          title="No polls yet"
          message="A poll appears here the moment it opens."
        />
      )}
      {polls.map((poll) => (
        <PollCard key={poll.id} poll={poll} />
      ))}
      {isStaff && (
        <AppButton
          variant="tonal"
          icon="add"
          label="Add poll"
          onPress={() => navigation.navigate('PollForm', { eventId, sessionId })}
        />
      )}
    </View>
  );
}
