import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ApiSchema } from '@/api/types';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { useTheme } from '@/context/ThemeContext';

type Overview = ApiSchema<'EventOverview'>;

const STEPS = [
  { label: 'Add or import the schedule', screen: 'ConsoleSessions', countName: 'sessionCount' },
  { label: 'Introduce the speakers', screen: 'ConsoleSpeakers', countName: 'speakerCount' },
  { label: 'Write a page, map or guide', screen: 'ConsolePages', countName: 'pageCount' },
  { label: 'Create a challenge', screen: 'ConsoleChallenges', countName: 'challengeCount' },
  { label: 'Offer a prize', screen: 'ConsoleDrawings', countName: 'drawingCount' },
] as const;

export function countMembers({ inPersonCount, remoteCount }: Overview): number {
  return inPersonCount + remoteCount;
}

/** Shown until the event has a schedule and members. The other steps are optional. */
export function SetupChecklist({ eventId, overview }: { eventId: string; overview: Overview }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  if (overview.sessionCount > 0 && countMembers(overview) > 0) return null;
  const doneCount = STEPS.filter(({ countName }) => overview[countName] > 0).length;
  return (
    <Card style={tw`rounded-3xl p-5 pb-2`}>
      <AppText variant="overline" color="primary">{`${doneCount} of ${STEPS.length} done`}</AppText>
      <AppText variant="heading" role="heading">
        Set up your event
      </AppText>
      <AppText variant="metadata">Then share the event code with your members.</AppText>
      <View style={tw`py-3`}>
        <ProgressTrack label="Set-up progress" progress={doneCount / STEPS.length} />
      </View>
      {STEPS.map(({ label, screen, countName }) => {
        const isDone = overview[countName] > 0;
        return (
          <Touchable
            key={screen}
            label={isDone ? `${label}, done` : label}
            onPress={() => navigation.navigate(screen, { eventId })}
            style={tw`min-h-12 flex-row items-center gap-3`}
          >
            <Icon
              name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              color={isDone ? 'primary' : 'outline'}
            />
            <AppText
              variant="label"
              color={isDone ? 'onSurfaceVariant' : 'onSurface'}
              style={tw`flex-1`}
            >
              {label}
            </AppText>
            <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
          </Touchable>
        );
      })}
    </Card>
  );
}
