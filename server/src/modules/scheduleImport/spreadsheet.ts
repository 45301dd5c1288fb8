import { buffer as readStream } from 'node:stream/consumers';
import { promisify } from 'node:util';
import chardet from 'chardet';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { ApiError } from '../../http/errors.ts';
import { MEGABYTE } from '../../http/input.ts';
import { MAX_IMPORT_ROW_COUNT } from './schemas.ts';

const MAX_EXPANDED_BYTES = 40 * MEGABYTE;
/** Leaves room for title rows and empty rows between the data rows. */
const MAX_SHEET_ROW_COUNT = 4 * MAX_IMPORT_ROW_COUNT;
/** Columns A to ZZ. The reader allocates every cell up to the last one that has a value. */
const MAX_COLUMN_LETTER_COUNT = 2;
/** The reader also allocates every row before an empty one. Excel's last row has seven digits. */
const IMPOSSIBLE_ROW_PATTERN = /\br=["'][A-Z]*\d{8}/;
const FILLED_CELL_PATTERN =
  /<(?:\w+:)?c\s[^<>]{0,200}?\br=["']([A-Z]+)(\d+)["'][^<>]{0,200}(?<!\/)>/g;

/**
 * `cfb` is an XLS or a password-protected XLSX. Other detected types are read as CSV, because a text
 * file can start like one of them: "GIFT DRIVE" like a GIF, a UTF-16 mark like MPEG audio.
 */
const UNREADABLE_EXTENSIONS = ['cfb', 'ods', 'numbers', 'pdf', 'docx'];

/** XLSX has typed cells. A date or time cell is a Date whose UTC fields are the wall-clock value. */
export type Cell = string | number | boolean | Date | null;

export interface Sheet {
  name?: string;
  rows: Cell[][];
}

export function createRowLimitError(): ApiError {
  return new ApiError('schedule_too_many_rows', `file has more than ${MAX_IMPORT_ROW_COUNT} rows`);
}

function readCsv(content: Buffer): Sheet {
  // Papa Parse expects one kind of line end, and an edited file can mix them.
  const text = iconv.decode(content, chardet.detect(content) ?? 'utf-8').replace(/\r\n?/g, '\n');
  // Empty lines would mislead the delimiter guess, but the real parse keeps them for row numbers.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const { data, errors } = Papa.parse<string[]>(text.trimEnd(), {
    delimiter,
    preview: MAX_SHEET_ROW_COUNT + 1,
  });
  if (data.length > MAX_SHEET_ROW_COUNT) throw createRowLimitError();
  // A broken quote swallows the rows after it, so the file as a whole is refused.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    const rowNumber = (quoteError.row ?? 0) + 1;
    throw new ApiError('schedule_unclosed_quote', `row ${rowNumber}: ${quoteError.message}`, {
      rowNumber,
    });
  }
  return { rows: data };
}

function listZipEntries(zipFile: ZipFile): Promise<Entry[]> {
  const entries: Entry[] = [];
  return new Promise((resolve, reject) => {
    zipFile.on('entry', (entry) => entries.push(entry));
    zipFile.on('end', () => resolve(entries)).on('error', reject);
  });
}

/** Refuses a workbook that would expand enormously, before the reader loads it into memory. */
async function assertWorkbookWithinLimits(content: Buffer): Promise<void> {
  const zipFile = await promisify<Buffer, ZipFile>(yauzl.fromBuffer)(content);
  const entries = await listZipEntries(zipFile);
  if (entries.reduce((total, entry) => total + entry.uncompressedSize, 0) > MAX_EXPANDED_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `file expands to more than ${MAX_EXPANDED_BYTES} bytes`,
    );
  }
  const openEntry = promisify<Entry, NodeJS.ReadableStream>(zipFile.openReadStream.bind(zipFile));
  for (const entry of entries) {
    // yauzl rejects as soon as an entry inflates past the size that it declares.
    const xml = (await readStream(await openEntry(entry))).toString();
    if (!entry.fileName.includes('worksheets/')) continue;
    if (IMPOSSIBLE_ROW_PATTERN.test(xml)) throw createRowLimitError();
    for (const [, columnLetters = '', rowNumber] of xml.matchAll(FILLED_CELL_PATTERN)) {
      if (Number(rowNumber) > MAX_SHEET_ROW_COUNT) throw createRowLimitError();
      if (columnLetters.length > MAX_COLUMN_LETTER_COUNT) {
        throw new ApiError(
          'payload_too_large',
          `cell ${columnLetters}${rowNumber} is past column ZZ`,
        );
      }
    }
  }
}

async function readXlsx(content: Buffer): Promise<Sheet[]> {
  await assertWorkbookWithinLimits(content);
  const sheets = await readExcelFile(content);
  return sheets.map(({ sheet, data }) => ({
    name: sheets.length > 1 ? sheet : undefined,
    rows: data as Cell[][],
  }));
}

/** Reads a CSV or XLSX file, whatever its name says. */
export async function readSpreadsheet(content: Buffer): Promise<Sheet[]> {
  try {
    const extension = (await fileTypeFromBuffer(content))?.ext ?? '';
    if (UNREADABLE_EXTENSIONS.includes(extension)) throw new Error(`its type is ${extension}`);
    return ['xlsx', 'zip'].includes(extension) ? await readXlsx(content) : [readCsv(content)];
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const detail = `file is not a readable CSV or XLSX: ${(error as Error).message}`;
    throw new ApiError('schedule_unreadable', detail);
  }
}
