import { expect, fillField, pressControl } from '../../support/app';

async function getLiveSessionParams({ list }) {
  const sessions = await list('sessions');
  return { sessionId: sessions.find(({ title }) => title === 'Recruitment That Lasts').id };
}

async function getLivePollParams({ list }) {
  const { id, sessionId } = (await list('polls')).find(({ status }) => status === 'live');
  return { pollId: id, sessionId };
}

function createSurveyParamsGetter(index: number) {
  return async ({ list }) => ({ surveyId: (await list('surveys'))[index].id });
}

const openPollsTab = (page) => pressControl(page, /^Polls/, 'tab');
const liveSession = { screen: 'SessionDetail', getParams: getLiveSessionParams };
const virtualRoom = { screen: 'VirtualRoom', getParams: getLiveSessionParams, login: 'jose' };

export const liveDefinitions = [
  { name: 'session-questions', ...liveSession },
  {
    name: 'session-polls',
    ...liveSession,
    login: 'andre',
    async interact(page) {
      await openPollsTab(page);
      await pressControl(page, /^The first month/, 'radio');
    },
  },
  {
    name: 'session-feedback',
    ...liveSession,
    interact: (page) => pressControl(page, 'Feedback', 'tab'),
  },
  {
    name: 'session-post-menu',
    ...liveSession,
    interact: (page) =>
      page
        .getByRole('button', { name: /^Options for/ })
        .first()
        .click(),
  },
  {
    name: 'session-before-join',
    screen: 'SessionDetail',
    async getParams({ list }) {
      return { sessionId: (await list('sessions')).findLast(({ isVirtual }) => isVirtual).id };
    },
  },
  { name: 'virtual-room', ...virtualRoom },
  {
    name: 'virtual-room-collapsed',
    ...virtualRoom,
    async interact(page) {
      await page
        .getByRole('checkbox', { name: /^Upvote/ })
        .first()
        .waitFor();
      const tabs = page.getByRole('tablist', { name: 'Take part' });
      await expect(page.getByLabel('Ask a question')).toBeInViewport({ ratio: 1 });
      // Hovering waits for the sheet to stop moving.
      await tabs.hover();
      // The sheet's handle is just above the tabs.
      const { x, y, width } = await tabs.boundingBox();
      await page.mouse.move(x + width / 2, y - 12);
      await page.mouse.down();
      await page.mouse.move(x + width / 2, page.viewportSize().height - 20, { steps: 10 });
      await page.mouse.up();
    },
  },
  { name: 'virtual-room-polls', ...virtualRoom, interact: openPollsTab },
  { name: 'virtual-room-staff', ...virtualRoom, login: 'theo', interact: openPollsTab },
  {
    name: 'page-comments',
    screen: 'PageComments',
    getParams: async ({ list }) => ({ pageId: (await list('pages'))[0].id }),
    interact: (page) => fillField(page, 'Add a comment', 'See you all there.'),
  },
  { name: 'surveys', screen: 'Surveys' },
  {
    name: 'survey',
    screen: 'Survey',
    getParams: createSurveyParamsGetter(0),
    async interact(page) {
      await pressControl(page, /^4 stars/, 'radio');
      await pressControl(page, 'Workshops', 'radio');
    },
  },
  {
    name: 'blocked-members',
    login: 'andre',
    screen: 'BlockedMembers',
    async getParams({ user, list }) {
      await user.call('PUT', `/blocks/${(await list('attendees')).at(-1).id}`);
      return {};
    },
  },
  { name: 'console-moderation', login: 'theo', screen: 'Moderation' },
  {
    name: 'console-moderation-recent',
    login: 'theo',
    screen: 'Moderation',
    interact: (page) => pressControl(page, 'Recent', 'tab'),
  },
  { name: 'console-polls', login: 'theo', screen: 'ConsolePolls' },
  { name: 'console-poll-form', login: 'theo', screen: 'PollForm', getParams: getLiveSessionParams },
  {
    name: 'console-poll-results',
    login: 'theo',
    screen: 'PollResults',
    getParams: getLivePollParams,
  },
  { name: 'console-surveys', login: 'theo', screen: 'ConsoleSurveys' },
  {
    name: 'console-survey-form',
    login: 'theo',
    screen: 'SurveyForm',
    getParams: createSurveyParamsGetter(1),
  },
  {
    name: 'console-survey-results',
    login: 'theo',
    screen: 'SurveyResults',
    getParams: createSurveyParamsGetter(0),
  },
];
