import { readFileSync } from 'node:fs';
import {
  chooseFile,
  confirmDialog,
  expect,
  fillField,
  getVisibleText,
  pressControl,
} from '../support/app';

const MAP_IMAGE = readFileSync('assets/icon.png');

export const HANDBOOK_PDF =
  '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n';

/** Fills in text fields, by label. */
async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await fillField(page, label, value);
}

/** Saves the open form, and checks that the list it returns to has the new row. */
async function saveAndExpectRow(page, rowTitle) {
  await pressControl(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toHaveCount(0);
  await expect(page.getByRole('button', { name: new RegExp(`^${rowTitle}`) })).toBeVisible();
}

/** Runs `action` in one of the console's lists, and returns to the console. */
async function visitList(page, menuTitle, action) {
  await pressControl(page, menuTitle);
  await action();
  await pressControl(page, 'Back');
}

/** Starts on the Event List and ends on the console, as every step below does. Returns the code. */
export async function createEvent(page) {
  await pressControl(page, 'Create an event');
  await fillFields(page, {
    Name: 'Centennial Conclave',
    'Start date': '2031-07-15',
    'End date': '2031-07-18',
    'Points to enter the prize drawing': '50',
  });
  await pressControl(page, 'In person', 'radio');
  await pressControl(page, 'Create event');
  await expect(getVisibleText(page, '0 of 5 done')).toBeVisible();
  return getVisibleText(page, /^[A-Z\d]{6}$/).innerText();
}

export function addSpeaker(page) {
  return visitList(page, 'Speakers', async () => {
    await pressControl(page, 'Add speaker');
    await fillFields(page, { Name: 'Walter Okafor', Biography: 'Founded three chapters.' });
    await saveAndExpectRow(page, 'Walter Okafor');
  });
}

export function addSession(page) {
  return visitList(page, 'Sessions', async () => {
    await pressControl(page, 'Add session');
    await fillFields(page, { Title: 'Opening Keynote', 'Start time': '14:00', Room: 'Ballroom' });
    await pressControl(page, /^Speakers:/);
    await pressControl(page, 'Walter Okafor', 'checkbox');
    await pressControl(page, 'Done');
    await saveAndExpectRow(page, 'Opening Keynote');
  });
}

export function addSponsor(page) {
  return visitList(page, 'Sponsors', async () => {
    await pressControl(page, 'Add sponsor');
    await pressControl(page, 'Add a link');
    await fillFields(page, {
      Name: 'Keystone Jewelers',
      Label: 'Shop',
      Address: 'https://example.org/rings',
    });
    await saveAndExpectRow(page, 'Keystone Jewelers');
  });
}

export function addPages(page) {
  return visitList(page, 'Pages, maps and guides', async () => {
    await pressControl(page, 'Add page');
    await fillFields(page, { Title: 'Getting here', Text: '## Parking\nUse the north garage.' });
    await saveAndExpectRow(page, 'Getting here');

    await pressControl(page, 'Maps', 'tab');
    await pressControl(page, 'Add map');
    await fillField(page, 'Title', 'Lobby level');
    await chooseFile(page, 'Choose image', 'lobby.png', MAP_IMAGE, 'image/png');
    await expect(page.getByRole('button', { name: 'Remove image' })).toBeVisible();
    await saveAndExpectRow(page, 'Lobby level');

    await pressControl(page, 'Attire', 'tab');
    await pressControl(page, 'Add dress code');
    await fillField(page, 'Title', 'Black tie');
    await pressControl(page, /^Day:/);
    await pressControl(page, /Jul(y)? 17/, 'radio');
    await saveAndExpectRow(page, 'Black tie');

    await pressControl(page, 'Nearby', 'tab');
    await pressControl(page, 'Add place');
    await fillFields(page, { Name: 'Corner Diner', Category: 'Food', Distance: '5 min walk' });
    await saveAndExpectRow(page, 'Corner Diner');
  });
}

export function addDocument(page) {
  return visitList(page, 'Documents', async () => {
    await pressControl(page, 'Add document');
    await chooseFile(page, 'Choose file', 'Handbook.pdf', HANDBOOK_PDF, 'application/pdf');
    await expect(page.getByRole('button', { name: 'Replace file' })).toBeVisible();
    await saveAndExpectRow(page, 'Handbook');
  });
}

/** Returns the challenge's code, as printed under its QR code. */
export async function addChallenge(page) {
  let code;
  await visitList(page, 'Challenges', async () => {
    await pressControl(page, 'Add challenge');
    await fillFields(page, { Title: 'Find the charter', Points: '50' });
    await saveAndExpectRow(page, 'Find the charter');
    await pressControl(page, /^Find the charter/);
    await pressControl(page, /^QR code/);
    code = await getVisibleText(page, /^\w{5}-\w{5}$/).innerText();
    await pressControl(page, 'Back');
    await pressControl(page, 'Back');
  });
  return code;
}

export function addLivePoll(page) {
  return visitList(page, 'Polls', async () => {
    await pressControl(page, 'Add poll');
    await pressControl(page, /^Session:/);
    await pressControl(page, /^Opening Keynote/, 'radio');
    await fillFields(page, { Question: 'Where next', 'Answer 1': 'Austin', 'Answer 2': 'Boston' });
    await saveAndExpectRow(page, 'Where next');
    await pressControl(page, 'Open poll: Where next');
    await expect(getVisibleText(page, 'Live')).toBeVisible();
  });
}

export function addSurvey(page) {
  return visitList(page, 'Surveys and feedback', async () => {
    await pressControl(page, 'Add survey');
    await fillFields(page, { Title: 'Exit survey', Question: 'How was the week?' });
    await saveAndExpectRow(page, 'Exit survey');
  });
}

export function addDrawing(page) {
  return visitList(page, 'Prize drawings', async () => {
    await pressControl(page, 'Add drawing');
    await fillField(page, 'Prize', 'Chapter banner');
    await saveAndExpectRow(page, 'Chapter banner');
  });
}

export async function sendAnnouncement(page) {
  await pressControl(page, 'Announce');
  await fillFields(page, { Title: 'Meet our sponsors', Message: 'They are in the foyer.' });
  await pressControl(page, /^Links to:/);
  await pressControl(page, 'A sponsor', 'radio');
  await pressControl(page, /^Linked sponsor:/);
  await pressControl(page, 'Keystone Jewelers', 'radio');
  await pressControl(page, 'Send');
  await confirmDialog(page, 'Send now');
  await expect(page.getByRole('heading', { name: 'Organizer console' })).toBeVisible();
}

export async function checkInMember(page, displayName) {
  await visitList(page, 'Members', () => pressControl(page, `Check in ${displayName}`));
  await expect(page.getByRole('progressbar', { name: 'Checked in' })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
}

export function drawWinner(page, expectedName) {
  return visitList(page, 'Prize drawings', async () => {
    await pressControl(page, /^Chapter banner/);
    await expect(getVisibleText(page, '1 member eligible')).toBeVisible();
    await pressControl(page, 'Draw the winner');
    await expect(getVisibleText(page, expectedName)).toBeVisible();
    await pressControl(page, 'Back');
  });
}

/** Opens the results behind `rowName` in a list, and checks that every answer is `barLabel`. */
export function expectUnanimousResult(page, menuTitle, rowName, barLabel) {
  return visitList(page, menuTitle, async () => {
    await pressControl(page, rowName);
    await expect(page.getByRole('progressbar', { name: barLabel })).toHaveAttribute(
      'aria-valuenow',
      '100',
    );
    await pressControl(page, 'Back');
  });
}
