import { screen } from '@testing-library/react-native';
import { STAFF_PROFILE } from '@/dev/fixtures/core';
import { POLL } from '@/dev/fixtures/live';
import { createProblem } from '@/dev/standIns/inMemoryApi';
import { pressControl } from '../support/renderApp';
import { advanceSeconds, renderSession } from './support';

const VOTED_POLL = { ...POLL, voteCounts: [3, 1], votedOptionIndex: 0, revision: 6 };
const { votedOptionIndex: _votedOptionIndex, ...POLL_MESSAGE } = POLL;

const findOption = (name) => screen.findByRole('radio', { name });

async function renderPolls(polls, fixtures = {}) {
  const app = await renderSession({ listSessionPolls: { items: polls }, ...fixtures });
  await pressControl(/^Polls/, 'tab');
  await screen.findByText(POLL.question);
  return app;
}

it('shows the results after voting', async () => {
  await renderPolls([POLL], { castVote: VOTED_POLL });

  await pressControl('Austin', 'radio');

  expect(await findOption('Austin, 75%')).toBeChecked();
});

it("updates the results from a snapshot and keeps the member's choice", async () => {
  const { emitMessage } = await renderPolls([VOTED_POLL]);

  await emitMessage('poll.update', { ...POLL_MESSAGE, voteCounts: [3, 7], revision: 9 });

  expect(await findOption('Austin, 30%')).toBeChecked();
});

it('ignores a snapshot that is older than what it shows', async () => {
  const { emitMessage } = await renderPolls([VOTED_POLL]);

  await emitMessage('poll.update', { ...POLL_MESSAGE, voteCounts: [1, 1], revision: 2 });
  await advanceSeconds(1);

  expect(screen.getByText('4 votes')).toBeOnTheScreen();
});

it('shows a member who did not vote the results once the poll closes', async () => {
  const { emitMessage } = await renderPolls([POLL]);

  await emitMessage('poll.update', {
    ...POLL_MESSAGE,
    status: 'closed',
    voteCounts: [1, 3],
    revision: 9,
  });

  expect(await findOption('Boston, 75%')).toBeDisabled();
});

it('says that a vote was not counted when the poll closed first', async () => {
  await renderPolls([POLL], { castVote: createProblem(409, 'poll_not_live') });

  await pressControl('Austin', 'radio');

  expect(await screen.findByText(/your vote wasn't counted/)).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Austin', checked: false })).toBeOnTheScreen();
});

it('announces a poll that goes live, and the announcement opens it', async () => {
  const { emitMessage } = await renderSession({ listSessionPolls: { items: [] } });
  await screen.findByText('When is the budget posted?');

  await emitMessage('poll.update', POLL_MESSAGE);
  await pressControl('A poll is open. Where next?');

  expect(await findOption('Austin')).toBeEnabled();
});

it('disables voting offline', async () => {
  const { setOnline } = await renderPolls([POLL]);

  await setOnline(false);

  expect(await findOption('Austin')).toBeDisabled();
});

it('lets staff open a draft from the session', async () => {
  await renderPolls([{ ...POLL, status: 'draft', voteCounts: [0, 0] }], {
    getProfile: STAFF_PROFILE,
    updatePoll: ({ body }) => ({ ...POLL, ...body, voteCounts: [0, 0], revision: 6 }),
  });

  await pressControl('Open poll: Where next?');

  expect(await screen.findByRole('button', { name: 'Close poll: Where next?' })).toBeOnTheScreen();
});
