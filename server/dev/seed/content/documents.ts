import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import type { Context } from '../../../src/context.ts';
import { documents } from '../../../src/db/schema/documents.ts';
import { storeUpload } from '../../../src/modules/media/service.ts';

const PARAGRAPHS_BY_TITLE = {
  'Delegate Handbook': [
    'Each chapter in good standing seats two delegates. Wear your badge to every business session.',
    'To speak, go to a microphone and give your name and chapter. Debate is limited to two minutes.',
    'An alternate may vote only after the credentials desk has recorded the change.',
  ],
  'Proposed Bylaw Amendments': [
    'Amendment 1. Add a second undergraduate councilor to the Grand Council.',
    'Amendment 2. Limit new member education to six weeks.',
    'Amendment 3. Allow alumni associations to meet and vote online.',
  ],
  "Grand Treasurer's Report": [
    'The fraternity closed the year with a surplus for the fourth year running.',
    'The Foundation awarded 212 scholarships, and dues stay unchanged.',
  ],
};

function createPdf(title: string, paragraphs: string[]): Promise<Buffer> {
  const pdf = new PdfDocument({ size: 'LETTER', info: { Title: title } });
  pdf.font('Helvetica-Bold').fontSize(24).text(title).font('Helvetica').fontSize(12);
  for (const paragraph of paragraphs) pdf.moveDown().text(paragraph);
  pdf.end();
  return buffer(pdf);
}

export async function seedDocuments(context: Context, eventId: string): Promise<void> {
  for (const [title, paragraphs] of Object.entries(PARAGRAPHS_BY_TITLE)) {
    const file = await storeUpload(context, await createPdf(title, paragraphs), {
      purpose: 'document',
    });
    await context.database.insert(documents).values({ eventId, title, fileMediaId: file.id });
  }
}
