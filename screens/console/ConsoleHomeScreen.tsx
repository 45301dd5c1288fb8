import { ConsoleMenu } from '@/components/console/ConsoleMenu';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { StackScreenProps } from '@/navigators/types';

export function ConsoleHomeScreen({ route }: StackScreenProps<'Console'>) {
  return (
    <Screen title="Organizer console">
      <ScrollContent>
        <ConsoleMenu eventId={route.params.eventId} />
      </ScrollContent>
    </Screen>
  );
}
