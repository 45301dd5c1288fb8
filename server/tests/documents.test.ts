import { expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {
  createTestEvent,
  createTestMember,
  createTestStaff,
  uploadTestImage,
} from './support/factories.ts';

const MEGABYTE = 1024 * 1024;
const event = await createTestEvent();
const staff = await createTestStaff();

const createPdf = (sizeBytes = 100) => Buffer.from('%PDF-1.7\n'.padEnd(sizeBytes));

function uploadDocument(content) {
  return staff.api.post('/media').field('purpose', 'document').attach('file', content, 'file.pdf');
}

function createDocument(fileUrl) {
  return staff.api.post(`/events/${event.id}/documents`).send({ title: 'Bylaws', fileUrl });
}

it('serves a 20 MB PDF unchanged to a member', async () => {
  const content = createPdf(20 * MEGABYTE);
  const { body: document } = await createDocument((await uploadDocument(content)).body.url);

  const download = await (await createTestMember(event)).api.get(document.fileUrl);

  expect(document).toMatchObject({ mimeType: 'application/pdf', sizeBytes: content.length });
  expect(download.body.equals(content)).toBe(true);
});

it("hides the file from another event's member", async () => {
  const { body: document } = await createDocument((await uploadDocument(createPdf())).body.url);
  const outsider = await createTestMember(await createTestEvent());

  expect((await outsider.api.get(document.fileUrl)).status).toBe(404);
});

it('detects a spreadsheet by its content', async () => {
  const workbook = await writeExcelFile([[{ value: 'Budget' }]]).toBuffer();

  expect((await uploadDocument(workbook)).body.mimeType).toContain('spreadsheetml.sheet');
});

it.each([
  ['HTML named .pdf', Buffer.from('<html><script></script></html>'), 415],
  ['a truncated ZIP', Buffer.from('PK\x03\x04\x14\x00'), 415],
  ['a PDF over 50 MB', createPdf(50 * MEGABYTE + 1), 413],
])('refuses %s', async (_description, content, expectedStatus) => {
  expect((await uploadDocument(content)).status).toBe(expectedStatus);
});

it('refuses an upload made for another purpose', async () => {
  const { body } = await createDocument(await uploadTestImage(staff, 'page_image'));

  expect(body.code).toBe('invalid_reference');
});

it('keeps the file when the document is renamed', async () => {
  const { body: document } = await createDocument((await uploadDocument(createPdf())).body.url);

  const { body } = await staff.api.patch(`/documents/${document.id}`).send({ title: 'Rules' });

  expect(body).toMatchObject({ title: 'Rules', fileUrl: document.fileUrl });
});
