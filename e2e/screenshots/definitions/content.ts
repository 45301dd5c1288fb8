import { fillField, pressControl } from '../../support/app';

const selectTab = (name) => (page) => pressControl(page, name, 'tab');

const findPage =
  (title) =>
  async ({ list }) => {
    const { id, kind } = (await list('pages')).find((page) => page.title === title);
    return { pageId: id, kind };
  };

const findFirst =
  (collection, parameterName) =>
  async ({ list }) => ({ [parameterName]: (await list(collection))[0].id });

export const contentDefinitions = [
  { name: 'notifications', screen: 'Notifications' },
  { name: 'announcements', screen: 'Notifications', getParams: () => ({ tab: 'announcements' }) },
  { name: 'home-announcement', login: 'theo', tab: 'Home' },
  { name: 'settings-notifications', screen: 'Settings' },
  {
    name: 'settings-notifications-denied',
    screen: 'Settings',
    async interact(page) {
      await page.evaluate(() => (window.localNotifier.promptAnswer = 'denied'));
      await pressControl(page, 'Turn on');
    },
  },
  { name: 'sponsors', screen: 'Sponsors' },
  {
    name: 'sponsor-detail',
    screen: 'SponsorDetail',
    getParams: findFirst('sponsors', 'sponsorId'),
  },
  { name: 'pages', screen: 'Pages' },
  { name: 'documents', screen: 'Pages', interact: selectTab('Documents') },
  {
    name: 'page-detail',
    screen: 'PageDetail',
    getParams: findPage('Welcome from the Grand President'),
  },
  { name: 'page-detail-table', screen: 'PageDetail', getParams: findPage('How voting works') },
  { name: 'maps', screen: 'Maps' },
  {
    name: 'map-zoom',
    screen: 'PageImage',
    getParams: findPage('Second floor'),
    interact: async (page) => {
      await page.getByRole('img', { name: 'Second floor' }).first().waitFor();
      await pressControl(page, 'Zoom in');
    },
  },
  { name: 'attire', screen: 'Guides' },
  { name: 'local-guides', screen: 'Guides', interact: selectTab('Nearby') },
  {
    name: 'agenda-offline',
    screen: 'Agenda',
    async interact(page) {
      await page.getByRole('checkbox').first().waitFor();
      await page.context().setOffline(true);
      await page.getByRole('checkbox').first().click();
    },
  },
  { name: 'console-announcements', login: 'theo', screen: 'ConsoleAnnouncements' },
  { name: 'console-announcement-form', login: 'theo', screen: 'AnnouncementForm' },
  {
    name: 'console-announcement-preview',
    login: 'theo',
    screen: 'AnnouncementForm',
    async interact(page) {
      await fillField(page, 'Title', 'Buses leave at 5:45 PM');
      await fillField(page, 'Message', 'Meet in the Hotel Lobby for the river cruise.');
      await page.getByText('Just now').scrollIntoViewIfNeeded();
    },
  },
  { name: 'console-sponsors', login: 'theo', screen: 'ConsoleSponsors' },
  {
    name: 'console-sponsor-form',
    login: 'theo',
    screen: 'SponsorForm',
    getParams: findFirst('sponsors', 'sponsorId'),
  },
  { name: 'console-pages', login: 'theo', screen: 'ConsolePages' },
  {
    name: 'console-page-form',
    login: 'theo',
    screen: 'PageForm',
    getParams: findPage('How voting works'),
    interact: selectTab('Preview'),
  },
  { name: 'console-documents', login: 'theo', screen: 'ConsoleDocuments' },
  {
    name: 'console-document-form',
    login: 'theo',
    screen: 'DocumentForm',
    getParams: findFirst('documents', 'documentId'),
  },
];
