import { createRequire } from 'node:module';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import { RawResponse } from '../../http/defineRoute.ts';
import { ApiError } from '../../http/errors.ts';

export const POINTS_PER_INCH = 72;
export const LETTER_PAGE = { width: 8.5 * POINTS_PER_INCH, height: 11 * POINTS_PER_INCH };
export const PRINT_COLORS = {
  navy: '#0B1444',
  mint: '#1FEBCB',
  muted: '#48686B',
  guide: '#D3E8E2',
  white: '#FFFFFF',
  black: '#000000',
};

const QR_QUIET_ZONE_MODULE_COUNT = 4;
const MIN_FONT_SIZE = 7;
const FONT_SIZE_STEP = 0.9;

// pdfkit's built-in fonts have no Greek letters.
const { resolve: resolvePackageFile } = createRequire(import.meta.url);
const FONT_PATHS = {
  regular: resolvePackageFile('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: resolvePackageFile('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
};

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface TextStyle {
  font: keyof typeof FONT_PATHS;
  maxSize: number;
  color?: string;
  align?: 'left' | 'center';
}

/** Draws `text` vertically centred in `box`, at the largest size at which it fits. */
export function drawFittedText(
  document: PDFKit.PDFDocument,
  text: string,
  { x, y, width, height }: Box,
  { font, maxSize, color = PRINT_COLORS.navy, align = 'center' }: TextStyle,
): void {
  const options = { width, align, lineGap: -2 };
  const words = text.split(/[\s-]/);
  const isFitting = () =>
    words.every((word) => document.widthOfString(word) <= width) &&
    document.heightOfString(text, options) <= height;

  let fontSize = maxSize;
  document.font(font).fontSize(fontSize);
  while (fontSize > MIN_FONT_SIZE && !isFitting()) document.fontSize((fontSize *= FONT_SIZE_STEP));
  const top = y + Math.max(0, height - document.heightOfString(text, options)) / 2;
  document
    .fillColor(color)
    .text(text, x, top, { ...options, height: height + fontSize, ellipsis: true });
}

/** Draws `code` as a vector QR code. `size` includes the quiet zone. */
export function drawQrCode(
  document: PDFKit.PDFDocument,
  code: string,
  x: number,
  y: number,
  size: number,
): void {
  const { modules } = QRCode.create(code, { errorCorrectionLevel: 'Q' });
  document
    .save()
    .translate(x, y)
    .scale(size / (modules.size + 2 * QR_QUIET_ZONE_MODULE_COUNT))
    .translate(QR_QUIET_ZONE_MODULE_COUNT, QR_QUIET_ZONE_MODULE_COUNT);
  for (let row = 0; row < modules.size; row++) {
    const rowText = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const run of rowText.matchAll(/1+/g)) document.rect(run.index, row, run[0].length, 1);
  }
  document.fill(PRINT_COLORS.black).restore();
}

/** "7K2M9-XQ4TD" for "CV1-7K2M9XQ4TD": the form that is typed when a scan fails. */
export function formatTypedCode(code: string): string {
  return code.replace(/^CV1-(.{5})/, '$1-');
}

/** Streams one page per item. Other requests are served between pages. */
export function createPdfResponse<Page>(
  fileName: string,
  pages: Page[],
  drawPage: (document: PDFKit.PDFDocument, page: Page) => void,
  pageSize = LETTER_PAGE,
): RawResponse {
  if (pages.length === 0) throw new ApiError('nothing_to_print', `${fileName} would have no pages`);
  return new RawResponse(async (response) => {
    const document = new PDFDocument({
      autoFirstPage: false,
      margin: 0,
      size: [pageSize.width, pageSize.height],
    });
    for (const [name, path] of Object.entries(FONT_PATHS)) document.registerFont(name, path);
    document.pipe(response.attachment(fileName));
    for (const page of pages) {
      if (response.destroyed) return;
      drawPage(document.addPage(), page);
      await yieldToEventLoop();
    }
    document.end();
  });
}
