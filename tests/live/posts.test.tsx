import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { PROFILE, STAFF_PROFILE } from '@/dev/fixtures/core';
import { COMMENT, POST_AUTHOR, QUESTION } from '@/dev/fixtures/live';
import { createProblem, NETWORK_FAILURE, TIMEOUT_FAILURE } from '@/dev/standIns/inMemoryApi';
import { confirmDialog, fillField, pressControl, renderScreen } from '../support/renderApp';
import { advanceSeconds, createSequence, renderSession, SESSION_ID } from './support';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const SECOND_QUESTION = { ...QUESTION, id: 'question-slides', body: 'Slides?', upvotes: 1 };
const QUESTION_MENU = 'Options for the question by Eli Park';

const renderComments = (fixtures = {}) =>
  renderScreen('PageComments', { params: { pageId: COMMENT.pageId }, fixtures });

/** FlashList positions its rows absolutely, so the order of the tree is not the order on screen. */
function getRowTop(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowTop(element.parent);
}

function listUpvoteLabels() {
  return screen
    .getAllByRole('checkbox', { name: /^Upvote/ })
    .sort((left, right) => getRowTop(left) - getRowTop(right))
    .map(({ props }) => props.accessibilityLabel);
}

describe('asking', () => {
  it('keeps the text after a timeout, and retries with the same idempotency key', async () => {
    const { api } = await renderSession({
      createQuestion: createSequence(TIMEOUT_FAILURE, SECOND_QUESTION),
    });
    await fillField('Ask a question', 'Slides?');

    await pressControl('Send');
    await screen.findByText(/That took too long/);
    await pressControl('Send');

    const [first, retry] = api.getRequests('createQuestion').map(({ body }) => body);
    expect(first).toEqual({ body: 'Slides?', idempotencyKey: expect.any(String) });
    expect(retry).toEqual(first);
    expect(await screen.findByText('Slides?')).toBeOnTheScreen();
  });

  it('counts code points and refuses to send over the limit', async () => {
    await renderSession();

    await fillField('Ask a question', '🎓'.repeat(302));

    expect(screen.getByText('2 characters too many')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps a draft across a tab change', async () => {
    await renderSession();
    await fillField('Ask a question', 'Half a thought');

    await pressControl(/^Polls/, 'tab');
    await pressControl('Q&A', 'tab');

    expect(screen.getByLabelText('Ask a question')).toHaveDisplayValue('Half a thought');
  });

  it('disables sending and upvoting offline', async () => {
    const { setOnline } = await renderSession();
    await fillField('Ask a question', 'Slides?');
    await screen.findByText(QUESTION.body);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByRole('checkbox', { name: /^Upvote/ })).toBeDisabled();
  });
});

describe('the question list', () => {
  it('adds a question that arrives over the socket', async () => {
    const { emitMessage } = await renderSession();
    await screen.findByText(QUESTION.body);

    await emitMessage('question.new', SECOND_QUESTION);

    expect(await screen.findByText('Slides?')).toBeOnTheScreen();
  });

  it('keeps a question that arrives while the list is loading', async () => {
    let respond;
    const response = new Promise((resolve) => (respond = resolve));
    const { emitMessage } = await renderSession({ listQuestions: () => response });
    await screen.findByLabelText('Ask a question');

    await emitMessage('question.new', SECOND_QUESTION);
    respond({ items: [QUESTION] });

    expect(await screen.findByText('Slides?')).toBeOnTheScreen();
  });

  it('holds its order while touched, and sorts by votes afterwards', async () => {
    const { emitMessage } = await renderSession({
      listQuestions: { items: [QUESTION, SECOND_QUESTION] },
    });
    fireEvent(await screen.findByText('Slides?'), 'touchStart');

    const items = [{ id: SECOND_QUESTION.id, status: 'open', upvotes: 9, revision: 20 }];
    await emitMessage('question.update', { sessionId: SESSION_ID, items });
    await advanceSeconds(5);
    expect(listUpvoteLabels()[1]).toBe('Upvote, 9 votes: Slides?');

    fireEvent(screen.getByText('Slides?'), 'touchEnd');
    await advanceSeconds(2);
    expect(listUpvoteLabels()[0]).toBe('Upvote, 9 votes: Slides?');
  });

  it('takes back an upvote that failed', async () => {
    await renderSession({ addUpvote: NETWORK_FAILURE });

    await pressControl(/^Upvote/, 'checkbox');
    await screen.findByText(/can't reach Conclave/);

    expect(await screen.findByRole('checkbox', { name: /^Upvote, 4 votes/ })).not.toBeChecked();
  });
});

describe('the post menu', () => {
  it('reports a post with the chosen reason', async () => {
    const { api } = await renderSession();

    await pressControl(QUESTION_MENU);
    await pressControl(/^Report/);
    await pressControl('Spam');

    expect(api.getRequests('reportQuestion')).toMatchObject([{ body: { reason: 'spam' } }]);
  });

  it('blocks the author after a confirmation', async () => {
    const { api } = await renderSession();

    await pressControl(QUESTION_MENU);
    await pressControl('Block Eli Park');
    await confirmDialog('Block');

    expect(api.getRequests('blockMember')).toMatchObject([{ params: { userId: POST_AUTHOR.id } }]);
  });

  it("offers an attendee no way to delete or hide another member's post", async () => {
    await renderSession();

    await pressControl(QUESTION_MENU);

    expect(screen.queryByRole('button', { name: /^(Delete|Hide)/ })).toBeNull();
  });

  it('lets staff mark a question answered from the session', async () => {
    const { api } = await renderSession({ getProfile: STAFF_PROFILE, updateQuestion: QUESTION });

    await pressControl(QUESTION_MENU);
    await pressControl('Mark answered');

    expect(api.getRequests('updateQuestion')).toMatchObject([{ body: { status: 'answered' } }]);
  });
});

describe('comments', () => {
  it('names a deleted author "Deleted member"', async () => {
    await renderComments({ listComments: { items: [{ ...COMMENT, author: null }] } });

    expect(await screen.findByText('Deleted member')).toBeOnTheScreen();
  });

  it("removes the member's own comment when he deletes it", async () => {
    const ownPage = { items: [{ ...COMMENT, author: PROFILE }] };
    await renderComments({ listComments: createSequence(ownPage, { items: [] }) });

    await pressControl('Options for the comment by Marcus Reed');
    await pressControl('Delete comment');
    await confirmDialog('Delete');

    expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
  });

  it('offers no composer on a thread that is withheld', async () => {
    await renderComments({ listComments: createProblem(403, 'in_person_required') });

    await screen.findByText('This is for in-person attendees.');

    expect(screen.queryByLabelText('Add a comment')).toBeNull();
  });
});

it('removes an unblocked member from Blocked members', async () => {
  const listBlockedMembers = createSequence({ items: [POST_AUTHOR] }, { items: [] });
  await renderScreen('BlockedMembers', { fixtures: { listBlockedMembers } });

  await pressControl('Unblock Eli Park');

  expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
});
