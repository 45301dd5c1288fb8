import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { FIXTURE_TIME, SESSIONS } from '@/dev/fixtures/core';
import {
  ATTENDEE,
  DRAWING,
  EVENT_MEMBER,
  OVERVIEW,
  STAFF_CHALLENGE,
} from '@/dev/fixtures/networking';
import { confirmDialog, fillField, pressControl } from '../support/renderApp';
import { renderStaffScreen, STAFF_EVENT } from './support';

const registrationId = EVENT_MEMBER.registration.id;

describe('overview', () => {
  it('keeps the counts current', async () => {
    const { api } = await renderStaffScreen('Console');
    await screen.findByLabelText('Connections: 2,431');

    api.fixtures.getEventOverview = { ...OVERVIEW, connectionCount: 2440 };

    expect(await screen.findByLabelText('Connections: 2,440')).toBeVisible();
  });

  it('shows the checklist while the event has no schedule', async () => {
    await renderStaffScreen('Console', { getEventOverview: { ...OVERVIEW, sessionCount: 0 } });

    expect(await screen.findByText('4 of 5 done')).toBeVisible();
  });

  it('counts the live polls on their menu row', async () => {
    await renderStaffScreen('Console');

    expect(await screen.findByText('1 live')).toBeVisible();
  });

  it('shares the event code', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderStaffScreen('Console');

    await pressControl('Share event code');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('code GRAND7') });
  });

  it('replaces the event code after a confirmation', async () => {
    const { api } = await renderStaffScreen('Console', { rotateEventCode: STAFF_EVENT });

    await pressControl('Replace event code');
    await confirmDialog('Replace code');

    expect(api.getRequests('rotateEventCode')).toHaveLength(1);
  });
});

describe('members', () => {
  it('checks a member in by name', async () => {
    const registration = { ...EVENT_MEMBER.registration, checkedInAt: FIXTURE_TIME };
    const scanCode = {
      outcome: 'event_check_in',
      isRepeat: false,
      member: { ...EVENT_MEMBER, registration },
    };
    const { api } = await renderStaffScreen('ConsoleMembers', { scanCode });

    await pressControl('Check in Andre Bell');

    expect(api.getRequests('scanCode')[0].body).toMatchObject({
      code: registration.badgeCode,
      intent: 'check_in',
    });
  });

  it.each([
    [/^Reissue badge/, 'Reissue', 'reissueBadge'],
    [/^Make staff/, 'Make staff', 'changeRole'],
    [/^Remove from event/, 'Remove', 'removeMember'],
  ])('runs %s only after a confirmation', async (rowName, confirmLabel, operationId) => {
    const { api } = await renderStaffScreen(
      'ConsoleMember',
      { reissueBadge: EVENT_MEMBER.registration },
      { registrationId },
    );
    await pressControl(rowName);
    expect(api.getRequests(operationId)).toHaveLength(0);

    await confirmDialog(confirmLabel);

    expect(api.getRequests(operationId)).toHaveLength(1);
  });

  it("changes a member's attendance mode", async () => {
    const changeAttendanceMode = { ...EVENT_MEMBER.registration, attendanceMode: 'remote' };
    await renderStaffScreen('ConsoleMember', { changeAttendanceMode }, { registrationId });

    await pressControl(/^Switch to remote/);

    expect(await screen.findByText('Attending remotely')).toBeVisible();
  });

  it('revokes staff from the staff list', async () => {
    const { api } = await renderStaffScreen('ConsoleStaff', { listStaff: { items: [ATTENDEE] } });

    await pressControl('Revoke staff from Andre Bell');
    await confirmDialog('Revoke staff');

    expect(api.getRequests('changeRole')[0].body).toEqual({ role: 'attendee' });
  });
});

describe('challenges', () => {
  it('warns when remote attendees cannot reach the threshold', async () => {
    const shortfalls = [{ attendanceMode: 'remote', maxPoints: 50 }];
    await renderStaffScreen('ConsoleChallenges', {
      listStaffChallenges: { items: [STAFF_CHALLENGE], shortfalls },
    });

    expect(await screen.findByText(/Remote attendees can earn only 50 of the 150/)).toBeVisible();
  });

  it('creates a challenge for one session, ignoring the hidden count', async () => {
    const { api } = await renderStaffScreen('ChallengeForm', { createChallenge: STAFF_CHALLENGE });
    await pressControl('Attend sessions', 'radio');
    await fillField('Title', 'Be there');
    await fillField('Sessions to attend', 'many');
    await pressControl('Session: Any sessions');
    await pressControl(/^Opening Business Session/, 'radio');

    await pressControl('Save');

    expect(api.getRequests('createChallenge')[0].body).toMatchObject({
      kind: 'attend_session',
      sessionId: SESSIONS.live.id,
      targetCount: 1,
    });
  });

  it('shows invalid points beside their field', async () => {
    await renderStaffScreen('ChallengeForm');
    await fillField('Points', '0');

    await pressControl('Save');

    expect(await screen.findByText('Enter a whole number from 1 to 10,000.')).toBeVisible();
  });
});

describe('drawing runner', () => {
  const DRAWN = { ...DRAWING, winId: 'win-andre', winner: ATTENDEE, drawnAt: FIXTURE_TIME };
  const renderRunner = (fixtures) =>
    renderStaffScreen('DrawingRunner', fixtures, { drawingId: DRAWING.id });

  it('draws after the countdown, and then reveals the winner', async () => {
    const { api } = await renderRunner({ drawWinner: DRAWN });
    await pressControl('Draw the winner');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(api.getRequests('drawWinner')).toHaveLength(0);

    expect(await screen.findByText('Andre Bell')).toBeOnTheScreen();
  });

  it('cannot draw without an eligible member', async () => {
    await renderRunner({ getDrawing: { ...DRAWING, eligibleCount: 0 } });

    expect(await screen.findByRole('button', { name: 'Draw the winner' })).toBeDisabled();
  });

  it('offers a redraw after voiding the winner', async () => {
    const voidedWins = [{ id: DRAWN.winId, winner: ATTENDEE, voidedAt: FIXTURE_TIME }];
    await renderRunner({ getDrawing: DRAWN, voidWin: { ...DRAWING, voidedWins } });

    await pressControl('Not here? Void and redraw');
    await confirmDialog('Void win');

    expect(await screen.findByRole('button', { name: 'Redraw' })).toBeEnabled();
  });
});
