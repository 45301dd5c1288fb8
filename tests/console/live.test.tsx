import { act, fireEvent, screen } from '@testing-library/react-native';
import { COMMENT, POLL, SURVEY } from '@/dev/fixtures/live';
import { createSequence, SESSION_ID } from '../live/support';
import { fillField, pressControl } from '../support/renderApp';
import { renderStaffScreen } from './support';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const REPORTED_COMMENT = {
  ...COMMENT,
  kind: 'comment',
  status: 'open',
  parentId: COMMENT.pageId,
  parentTitle: 'Welcome',
  reportCount: 2,
  reportReasons: ['spam'],
};

async function submitPoll(options) {
  const app = await renderStaffScreen('PollForm', { createPoll: POLL }, { sessionId: SESSION_ID });
  await fillField('Question', 'Where next?');
  await pressControl('Add an answer');
  for (const [index, option] of options.entries()) await fillField(`Answer ${index + 1}`, option);
  await pressControl('Save');
  return app;
}

describe('polls', () => {
  it('creates a draft without its blank answers', async () => {
    const { api } = await submitPoll(['Austin', ' ', 'Boston']);

    expect(api.getRequests('createPoll')[0].body).toEqual({
      question: 'Where next?',
      options: ['Austin', 'Boston'],
    });
  });

  it('refuses repeated answers', async () => {
    await submitPoll(['Austin', 'Austin ']);

    expect(await screen.findByText('Make each answer different.')).toBeOnTheScreen();
  });

  it('opens a draft from the list', async () => {
    const { api } = await renderStaffScreen('ConsolePolls', {
      listEventPolls: { items: [{ ...POLL, status: 'draft' }] },
      updatePoll: POLL,
    });

    await pressControl(/^Open poll/);

    expect(api.getRequests('updatePoll')).toMatchObject([{ body: { status: 'live' } }]);
  });

  it('says how many votes a deletion removes', async () => {
    const fixtures = { listSessionPolls: { items: [{ ...POLL, voteCounts: [3, 1] }] } };
    await renderStaffScreen('PollResults', fixtures, { pollId: POLL.id, sessionId: SESSION_ID });

    await pressControl('Delete poll');

    expect(await screen.findByText('Its 4 votes will be deleted too.')).toBeOnTheScreen();
  });
});

describe('surveys', () => {
  it('saves added questions in their new order', async () => {
    const { api } = await renderStaffScreen('SurveyForm', { createSurvey: SURVEY });
    await fillField('Title', 'Exit survey');
    await fillField('Question', 'First');
    await pressControl('Add a question');
    await act(async () => fireEvent.changeText(screen.getAllByLabelText('Question')[1], 'Second'));

    await pressControl('Move question 2 up');
    await pressControl('Save');

    expect(api.getRequests('createSurvey')[0].body.questions).toMatchObject([
      { prompt: 'Second', type: 'rating', options: [] },
      { prompt: 'First', type: 'rating', options: [] },
    ]);
  });

  it('asks for the answers of a choice question', async () => {
    await renderStaffScreen('SurveyForm');

    await pressControl('Choice', 'radio');
    await pressControl('Save');

    expect(await screen.findByText('Enter at least two answers.')).toBeOnTheScreen();
  });

  it('renames an answered survey without altering its questions', async () => {
    const fixtures = {
      listSurveys: { items: [{ ...SURVEY, responseCount: 3 }] },
      updateSurvey: SURVEY,
    };
    const { api } = await renderStaffScreen('SurveyForm', fixtures, { surveyId: SURVEY.id });

    await fillField('Title', 'Renamed');
    await pressControl('Save');

    expect(api.getRequests('updateSurvey')[0].body).toEqual({
      title: 'Renamed',
      sessionId: null,
      questions: SURVEY.questions,
      version: 1,
    });
  });

  it('charts a rating from the best score down', async () => {
    const result = {
      ...SURVEY.questions[0],
      answerCount: 4,
      counts: [0, 1, 0, 0, 3],
      averageRating: 4.25,
      textAnswers: [],
    };
    const getSurveyResults = { title: SURVEY.title, responseCount: 4, questions: [result] };

    await renderStaffScreen('SurveyResults', { getSurveyResults }, { surveyId: SURVEY.id });

    expect(
      await screen.findByRole('progressbar', { name: '5 · Excellent' }),
    ).toHaveAccessibilityValue({ now: 75 });
  });
});

describe('the moderation queue', () => {
  it.each([
    ['Hide', 'updateComment'],
    ['Keep', 'dismissCommentReports'],
  ])('clears a reported post with %s', async (label, operationId) => {
    const listModerationQueue = createSequence({ items: [REPORTED_COMMENT] }, { items: [] });
    const { api } = await renderStaffScreen('Moderation', {
      listModerationQueue,
      updateComment: COMMENT,
    });

    await pressControl(label);

    expect(await screen.findByText('All clear')).toBeOnTheScreen();
    expect(api.getRequests(operationId)).toHaveLength(1);
  });

  it('restores a hidden post', async () => {
    const hiddenComment = { ...REPORTED_COMMENT, status: 'hidden', reportCount: 0 };
    const { api } = await renderStaffScreen('Moderation', {
      listModerationQueue: ({ query }) => ({
        items: query.filter === 'recent' ? [hiddenComment] : [],
      }),
      updateComment: COMMENT,
    });

    await pressControl('Recent', 'tab');
    await pressControl('Restore');

    expect(api.getRequests('updateComment')).toMatchObject([{ body: { hidden: false } }]);
  });
});
