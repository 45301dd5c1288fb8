import { act, screen } from '@testing-library/react-native';
import { EVENT, FIXTURE_TIME, PROFILE } from '@/dev/fixtures/core';
import { ATTENDEE, CHALLENGE, DRAWING } from '@/dev/fixtures/networking';
import { pressControl, renderScreen, renderTab } from '../support/renderApp';

const COMPLETION = {
  eventId: EVENT.id,
  challengeId: CHALLENGE.id,
  kind: CHALLENGE.kind,
  title: CHALLENGE.title,
  points: 50,
  totalPoints: 170,
  isQualified: true,
};

it('shows progress, and the points missing for the drawing', async () => {
  await renderScreen('Challenges');

  expect(await screen.findByText('30 more to enter the drawing')).toBeVisible();
  expect(screen.getByText('3 of 5 connected')).toBeVisible();
});

it("shows the event's drawing rules", async () => {
  await renderScreen('Challenges');

  await pressControl('Drawing rules');

  expect(await screen.findByText(EVENT.drawingRules)).toBeOnTheScreen();
});

it('shows the qualified state when a challenge completes', async () => {
  const { api, emitMessage } = await renderScreen('Challenges');
  await screen.findByText('30 more to enter the drawing');
  api.fixtures.getPoints = { totalPoints: 170, isQualified: true };

  await emitMessage('challenge.complete', COMPLETION);

  expect(await screen.findByText("You're qualified for the drawing")).toBeVisible();
});

it('celebrates a completion on any screen, for three seconds', async () => {
  const { emitMessage } = await renderTab('Home');

  await emitMessage('challenge.complete', COMPLETION);
  expect(screen.getByText('+50 points')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.queryByText('+50 points')).toBeNull();
});

it.each([
  ['Won by Andre Bell · Alpha Mu', ATTENDEE],
  ['You won', PROFILE],
  ['Won by Deleted member', null],
])('shows "%s" when the prize is drawn', async (expectedText, winner) => {
  const { emitMessage } = await renderScreen('Challenges');
  await screen.findByText('Not drawn yet');

  await emitMessage('drawing.update', { ...DRAWING, winner, drawnAt: FIXTURE_TIME });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it("shows the member's own rank when he is outside the top 20", async () => {
  const getLeaderboard = {
    items: [{ rank: 1, totalPoints: 300, member: ATTENDEE }],
    ownEntry: { rank: 214, totalPoints: 120, member: PROFILE },
  };
  await renderScreen('Leaderboard', { fixtures: { getLeaderboard } });

  expect(await screen.findByText('214')).toBeVisible();
});
