import { expect, fillField, getVisibleText, pressControl } from '../support/app';
import { downloadFile } from './downloads';
import { HANDBOOK_PDF } from './staffSteps';

async function goBack(page, screenCount = 1) {
  for (let index = 0; index < screenCount; index++) await pressControl(page, 'Back');
}

/** Starts on the Event List and ends on Event Home, as every step below does. */
export async function joinEvent(page, eventCode) {
  await pressControl(page, 'Join with event code');
  await fillField(page, 'Event code', eventCode);
  await pressControl(page, 'Join event');
  await expect(page.getByRole('heading', { name: 'Centennial Conclave' })).toBeVisible();
}

export async function followAnnouncementToSponsor(page) {
  await pressControl(page, /^Announcement.*Meet our sponsors$/);
  await pressControl(page, /^Unread · Meet our sponsors/);
  await expect(page.getByRole('heading', { name: 'Keystone Jewelers' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Shop, example.org/rings' })).toBeVisible();
  await goBack(page, 2);
}

export async function starSpeakerSession(page) {
  await pressControl(page, 'Speakers');
  await pressControl(page, /^Walter Okafor/);
  await expect(getVisibleText(page, 'Founded three chapters.')).toBeVisible();
  await pressControl(page, 'Star Opening Keynote', 'checkbox');
  await goBack(page, 2);
}

export async function voteFromAgenda(page) {
  await pressControl(page, 'Agenda');
  await pressControl(page, /^Opening Keynote.*Ballroom/);
  await pressControl(page, /^Polls/, 'tab');
  await pressControl(page, 'Boston', 'radio');
  await expect(page.getByRole('radio', { name: 'Boston, 100%' })).toBeChecked();
  await goBack(page, 2);
}

export async function commentOnPage(page) {
  await pressControl(page, 'Pages');
  await pressControl(page, /^Getting here/);
  await expect(page.getByRole('heading', { name: 'Parking' })).toBeVisible();
  await pressControl(page, /^Comments/);
  await fillField(page, 'Add a comment', 'Is there a shuttle?');
  await pressControl(page, 'Send');
  await expect(page.getByRole('button', { name: /^Options for the comment/ })).toBeVisible();
  await goBack(page, 3);
}

export async function openDocument(page) {
  await pressControl(page, 'Pages');
  await pressControl(page, 'Documents', 'tab');
  expect(await downloadFile(page, /^Handbook/)).toEqual({
    name: 'Handbook.pdf',
    text: HANDBOOK_PDF,
  });
  await goBack(page);
}

export async function enlargeMap(page) {
  await pressControl(page, 'Maps');
  await pressControl(page, 'Enlarge Lobby level');
  await expect(page.getByRole('img', { name: 'Lobby level' }).first()).toBeVisible();
  await goBack(page, 2);
}

export async function readGuides(page) {
  await pressControl(page, 'Guides');
  await expect(getVisibleText(page, 'Black tie')).toBeVisible();
  await expect(getVisibleText(page, /^Thursday, Jul(y)? 17$/)).toBeVisible();
  await pressControl(page, 'Nearby', 'tab');
  await pressControl(page, /^Corner Diner/);
  await expect(getVisibleText(page, 'Food · 5 min walk')).toBeVisible();
  await goBack(page, 2);
}

export async function answerSurvey(page) {
  await pressControl(page, 'Me', 'tab');
  await pressControl(page, 'Surveys');
  await pressControl(page, /^Exit survey/);
  await pressControl(page, /^5 stars/, 'radio');
  await pressControl(page, 'Send answers');
  await pressControl(page, 'Done');
  await goBack(page);
  await pressControl(page, 'Home', 'tab');
}

/** Ends on Challenges, where the drawing is listed. */
export async function completeChallenge(page, challengeCode) {
  await pressControl(page, 'Scan', 'tab');
  await fillField(page, 'Code', challengeCode);
  await pressControl(page, 'Submit code');
  await pressControl(page, 'See challenges');
  await expect(getVisibleText(page, "You're qualified for the drawing")).toBeVisible();
}
