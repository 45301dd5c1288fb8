import { chooseFile, fillField, pressControl } from '../../support/app';
import { loadDemo, NEW_MEMBER } from '../support/screenDefinition';

async function getFirstSpeakerParams({ list }) {
  return { speakerId: (await list('speakers'))[0].id };
}

async function getBanquetParams({ list }) {
  return { sessionId: (await list('sessions')).find(({ title }) => title.includes('Banquet')).id };
}

export const coreDefinitions = [
  { name: 'sign-in', login: null },
  { name: 'profile-setup', login: 'sam' },
  { name: 'event-list', screen: 'EventList' },
  { name: 'event-list-new-member', login: NEW_MEMBER },
  {
    name: 'join-event',
    screen: 'JoinEvent',
    async interact(page) {
      await fillField(page, 'Event code', 'XXXXXX');
      await pressControl(page, 'Join event');
    },
  },
  {
    name: 'join-event-hybrid',
    login: NEW_MEMBER,
    screen: 'JoinEvent',
    getParams: async () => ({ code: (await loadDemo('theo')).event.code }),
    async interact(page) {
      await pressControl(page, 'Join event');
      await pressControl(page, /^In person/, 'radio');
    },
  },
  { name: 'event-home', tab: 'Home' },
  { name: 'event-home-remote', login: 'jose', tab: 'Home' },
  { name: 'schedule', tab: 'Schedule' },
  {
    name: 'schedule-search',
    tab: 'Schedule',
    interact: (page) => fillField(page, 'Search sessions or speakers', 'keynote'),
  },
  { name: 'session-detail', screen: 'SessionDetail', getParams: getBanquetParams },
  { name: 'agenda', screen: 'Agenda' },
  { name: 'speakers', screen: 'Speakers' },
  { name: 'speaker-detail', screen: 'SpeakerDetail', getParams: getFirstSpeakerParams },
  { name: 'me', tab: 'Me' },
  {
    name: 'attendance-sheet',
    login: 'jose',
    tab: 'Me',
    interact: (page) => pressControl(page, /^How I attend/),
  },
  { name: 'account', screen: 'Account' },
  { name: 'profile-edit', screen: 'ProfileEdit' },
  {
    name: 'profile-link-menu',
    screen: 'ProfileEdit',
    interact: (page) => pressControl(page, 'Add a link'),
  },
  { name: 'settings', screen: 'Settings' },
  {
    name: 'sign-out-dialog',
    screen: 'Settings',
    interact: (page) => pressControl(page, 'Sign out'),
  },
  { name: 'console-event-form', login: 'theo', screen: 'EventForm' },
  { name: 'console-sessions', login: 'theo', screen: 'ConsoleSessions' },
  {
    name: 'console-session-form',
    login: 'theo',
    screen: 'SessionForm',
    getParams: getBanquetParams,
  },
  {
    name: 'console-speaker-picker',
    login: 'theo',
    screen: 'SessionForm',
    interact: (page) => pressControl(page, 'Speakers: Choose'),
  },
  { name: 'console-import', login: 'theo', screen: 'ScheduleImport' },
  {
    name: 'console-import-preview',
    login: 'theo',
    screen: 'ScheduleImport',
    async interact(page, { event }) {
      const date = event.startsAt.slice(0, 10);
      const rows = `Title,Date,Start,End,AV Needs\nAlumni Panel,${date},2:00 PM,3:00 PM,\nGolf Outing,${date},TBD,,\nLate Mixer,${date},9:00 PM,8:00 PM,`;
      await chooseFile(page, 'Choose a file', 'Schedule v3.csv', rows);
      await page.getByText('Skipped').first().waitFor();
    },
  },
  { name: 'console-print', login: 'theo', screen: 'ConsolePrint' },
  { name: 'console-exports', login: 'theo', screen: 'ConsoleExports' },
  {
    name: 'delete-account-dialog',
    screen: 'ProfileEdit',
    interact: (page) => pressControl(page, 'Delete my account'),
  },
  { name: 'console-speakers', login: 'theo', screen: 'ConsoleSpeakers' },
  {
    name: 'console-speaker-form',
    login: 'theo',
    screen: 'SpeakerForm',
    getParams: getFirstSpeakerParams,
  },
];
