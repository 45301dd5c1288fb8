import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import type { ApiSchema } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useMenuBadges } from './useMenuBadges';

const MENU_SECTIONS = [
  {
    label: 'Run the event',
    rows: [
      {
        screen: 'Moderation',
        title: 'Moderation',
        icon: 'shield-checkmark-outline',
        tone: 'error',
      },
      { screen: 'ConsolePolls', title: 'Polls', icon: 'stats-chart-outline', tone: 'secondary' },
      {
        screen: 'ConsoleDrawings',
        title: 'Prize drawings',
        icon: 'gift-outline',
        tone: 'tertiary',
      },
      {
        screen: 'ConsoleAnnouncements',
        title: 'Announcements',
        icon: 'megaphone-outline',
        tone: 'primary',
      },
      { screen: 'ConsoleMembers', title: 'Members', icon: 'people-outline', tone: 'secondary' },
    ],
  },
  {
    label: 'Content',
    rows: [
      { screen: 'ConsoleSessions', title: 'Sessions', icon: 'calendar-outline', tone: 'primary' },
      { screen: 'ConsoleSpeakers', title: 'Speakers', icon: 'mic-outline', tone: 'secondary' },
      { screen: 'ConsoleSponsors', title: 'Sponsors', icon: 'ribbon-outline', tone: 'tertiary' },
      {
        screen: 'ConsolePages',
        title: 'Pages, maps and guides',
        icon: 'document-text-outline',
        tone: 'primary',
      },
      {
        screen: 'ConsoleDocuments',
        title: 'Documents',
        icon: 'folder-open-outline',
        tone: 'secondary',
      },
      {
        screen: 'ConsoleChallenges',
        title: 'Challenges',
        icon: 'trophy-outline',
        tone: 'tertiary',
      },
      {
        screen: 'ConsoleSurveys',
        title: 'Surveys and feedback',
        icon: 'clipboard-outline',
        tone: 'primary',
      },
    ],
  },
  {
    label: 'Event',
    rows: [
      { screen: 'ConsolePrint', title: 'Print', icon: 'print-outline', tone: 'secondary' },
      {
        screen: 'ConsoleExports',
        title: 'Export reports',
        icon: 'download-outline',
        tone: 'primary',
      },
      { screen: 'EventForm', title: 'Event details', icon: 'options-outline', tone: 'tertiary' },
    ],
  },
] as const;

type MenuScreen = (typeof MENU_SECTIONS)[number]['rows'][number]['screen'];

interface ConsoleMenuProps {
  eventId: string;
  overview?: ApiSchema<'EventOverview'>;
}

export function ConsoleMenu({ eventId, overview }: ConsoleMenuProps) {
  const navigation = useNavigation();
  const badges: Partial<Record<MenuScreen, ReactNode>> = useMenuBadges(eventId, overview);
  return MENU_SECTIONS.map(({ label, rows }) => (
    <Fragment key={label}>
      <SectionLabel>{label}</SectionLabel>
      {rows.map(({ screen, ...row }) => (
        <ListRow
          key={screen}
          {...row}
          trailing={badges[screen]}
          onPress={() => navigation.navigate(screen, { eventId })}
        />
      ))}
    </Fragment>
  ));
}
