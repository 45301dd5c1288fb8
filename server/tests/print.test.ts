import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import { expect, it } from 'vitest';
import {
  createTestEvent,
  createTestMember,
  createTestSession,
  createTestStaff,
} from './support/factories.ts';
import { createOnSiteMembers, createTestChallenge } from './support/networking.ts';

const LONG_NAME =
  'Bartholomew Maximilian Featherstonehaugh-Cholmondeley de la Cruz y Montenegro IV';

const pdfium = await PDFiumLibrary.init();
const staff = await createTestStaff();

async function downloadPages(path) {
  const { body } = await staff.api.get(path).responseType('blob').expect(200);
  return [...(await pdfium.loadDocument(body)).pages()];
}

/** Renders the page and decodes the QR code in it, or in the given box of it (in points). */
async function decodeQrCode(page, box?) {
  const scale = 3;
  const { data, width, height } = await page.render({ scale, render: 'bitmap' });
  const [left, top, boxWidth, boxHeight] = box?.map((value) => value * scale) ?? [
    0,
    0,
    width,
    height,
  ];
  const pixels = new Uint8ClampedArray(boxWidth * boxHeight * 4);
  for (let row = 0; row < boxHeight; row++) {
    const offset = ((top + row) * width + left) * 4;
    pixels.set(data.subarray(offset, offset + boxWidth * 4), row * boxWidth * 4);
  }
  return jsQR(pixels, boxWidth, boxHeight)?.data;
}

async function printBadge(profile) {
  const { registration } = await createTestMember(await createTestEvent(), profile);
  const pages = await downloadPages(`/registrations/${registration.id}/printouts/badge`);
  return { pages, badgeCode: registration.badgeCode, text: pages[0].getText().replace(/\s+/g, '') };
}

it("prints a badge whose QR code holds the member's badge code", async () => {
  const { pages, badgeCode } = await printBadge({
    displayName: LONG_NAME,
    chapter: LONG_NAME,
    position: LONG_NAME,
  });

  expect(await decodeQrCode(pages[0])).toBe(badgeCode);
});

it('fits a long name on one badge, whole', async () => {
  const { pages, text } = await printBadge({ displayName: LONG_NAME });

  expect(pages).toHaveLength(1);
  expect(text).toContain(LONG_NAME.replaceAll(' ', ''));
});

it('prints Greek letters', async () => {
  expect((await printBadge({ chapter: 'ΣΘΚ Γάμμα' })).text).toContain('ΣΘΚΓάμμα');
});

it('prints six badges to a sheet, for in-person members only', async () => {
  const event = await createTestEvent();
  await createOnSiteMembers(event, 12);
  await createTestMember(event, { attendanceMode: 'remote' });

  expect(await downloadPages(`/events/${event.id}/printouts/badges`)).toHaveLength(2);
});

it("puts each member's code in his own cell of the sheet, in name order", async () => {
  const event = await createTestEvent();
  const second = await createTestMember(event, { displayName: 'Zed' });
  const first = await createTestMember(event, { displayName: 'Abe' });
  const getSheet = async () => (await downloadPages(`/events/${event.id}/printouts/badges`))[0];

  const codes = [
    await decodeQrCode(await getSheet(), [18, 72, 288, 216]),
    await decodeQrCode(await getSheet(), [306, 72, 288, 216]),
  ];

  expect(codes).toEqual([first.registration.badgeCode, second.registration.badgeCode]);
});

it.each([
  ['check-in-sign', async (event) => event.checkInCode],
  ['session-signs', async (event) => (await createTestSession(event)).checkInCode],
  ['challenge-posters', async (event) => (await createTestChallenge(event)).qrSecret],
])('prints the %s with the code to scan', async (printout, createCode) => {
  const event = await createTestEvent();
  const expectedCode = await createCode(event);

  const [page] = await downloadPages(`/events/${event.id}/printouts/${printout}`);

  expect(await decodeQrCode(page)).toBe(expectedCode);
});

it('says so when there is nothing to print', async () => {
  const event = await createTestEvent();

  expect((await staff.api.get(`/events/${event.id}/printouts/badges`)).body.code).toBe(
    'nothing_to_print',
  );
});
