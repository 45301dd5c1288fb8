import { DrawingRow } from '@/components/challenges/DrawingRow';
import { ConsoleListScreen } from '@/components/console/ConsoleListScreen';
import type { StackScreenProps } from '@/navigators/types';
import { useDrawings } from '@/services/drawings';

export function ConsoleDrawingsScreen({ navigation, route }: StackScreenProps<'ConsoleDrawings'>) {
  const { eventId } = route.params;
  return (
    <ConsoleListScreen
      title="Prize drawings"
      query={useDrawings(eventId)}
      getSearchText={({ prize, winner }) => `${prize} ${winner?.displayName ?? ''}`}
      renderItem={(drawing) => (
        <DrawingRow
          drawing={drawing}
          onPress={() => navigation.navigate('DrawingRunner', { eventId, drawingId: drawing.id })}
        />
      )}
      emptyState={{
        icon: 'gift-outline',
        tone: 'tertiary',
        title: 'No drawings yet',
        message: 'Add a prize. Members see it with their challenges.',
      }}
      addLabel="Add drawing"
      onAdd={() => navigation.navigate('DrawingForm', { eventId })}
    />
  );
}
