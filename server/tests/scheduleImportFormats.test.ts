import { crc32, deflateRawSync } from 'node:zlib';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { importIntoNewEvent } from './support/scheduleImport.ts';

const HEADER = 'Title,Date,Start Time,End Time';
const CLEAN_ROWS = [
  ['Title', 'Date', 'Start Time', 'End Time', 'Room', 'Speakers'],
  ['Café Social – Part 1', '2027-07-16', '14:30', '15:45', 'Terrace', 'José Peña'],
];
const EXPECTED_SESSION = {
  title: 'Café Social – Part 1',
  startsAt: '2027-07-16T19:30:00.000Z',
  endsAt: '2027-07-16T20:45:00.000Z',
  room: 'Terrace',
  speakers: ['José Peña'],
};

const joinRows = (rows, delimiter = ',') => rows.map((row) => row.join(delimiter)).join('\r\n');
const CLEAN_CSV = joinRows(CLEAN_ROWS);
const createDateCell = (text, format) => ({ value: new Date(`${text}Z`), type: Date, format });

/** A one-entry zip archive that declares `declaredSize` for its content. */
function createZip(fileName, content, declaredSize = content.length) {
  const [name, data] = [Buffer.from(fileName), deflateRawSync(content)];
  const encodeWords = (...words) => Buffer.from(Uint32Array.from(words).buffer);
  const fields = Buffer.concat([
    Buffer.from([20, 0, 0, 0, 8, 0]),
    encodeWords(0, crc32(content), data.length, declaredSize, name.length),
  ]);
  const localEntry = Buffer.concat([encodeWords(0x04034b50), fields, name, data]);
  const centralEntry = Buffer.concat([
    encodeWords(0x02014b50),
    Buffer.from([20, 0]),
    fields,
    Buffer.alloc(14),
    name,
  ]);
  const end = Buffer.concat([
    encodeWords(0x06054b50, 0, 0x00010001, centralEntry.length, localEntry.length),
    Buffer.alloc(2),
  ]);
  return Buffer.concat([localEntry, centralEntry, end]);
}

describe('a file gives the same session when it has', () => {
  it.each([
    ['commas', CLEAN_CSV],
    ['semicolons', joinRows(CLEAN_ROWS, ';')],
    ['tabs', joinRows(CLEAN_ROWS, '\t')],
    ['a title that starts like an image', `GIFT DRIVE WEEKEND,,,,,\n${CLEAN_CSV}`],
    ['mixed line ends', `${CLEAN_CSV}\n,,,,,\r\n`],
    ['a byte-order mark', `\ufeff${CLEAN_CSV}`],
    ['Windows-1252 text', iconv.encode(CLEAN_CSV, 'windows-1252')],
    ['UTF-16 text', iconv.encode(joinRows(CLEAN_ROWS, '\t'), 'utf-16')],
    [
      'title rows and empty rows',
      `Conclave schedule\n\n,,,,,\n${CLEAN_CSV.replace('\r\n', '\n\n')}\r\n,,,,,\n`,
    ],
    ['a header in another case and spacing', CLEAN_CSV.replace('Start Time', ' START_TIME ')],
    ['columns in another order', joinRows(CLEAN_ROWS.map((row) => row.toReversed()))],
    [
      "Whova's columns",
      'Fill in below\n*Date,*Time Start,*Time End,*Session Title,Room/Location,Speakers\n07/16/2027,2:30 PM,3:45 PM,Café Social – Part 1,Terrace,José Peña',
    ],
    [
      "Sched's columns",
      'id,name,event_start,event_end,venue,speakers\n7,Café Social – Part 1,2027-07-16 14:30,2027-07-16 15:45,Terrace,José Peña',
    ],
    [
      'a time range in one cell',
      'Session,Day,Time,Location,Presenter\nCafé Social – Part 1,Friday,2:30 – 3:45 PM,Terrace,José Peña',
    ],
    [
      'a duration',
      'Title,Start,Duration,Room,Speakers\nCafé Social – Part 1,7/16/27 2:30pm,1h 15m,Terrace,José Peña',
    ],
    [
      'UTC offsets',
      'Title,Start,End,Room,Speakers\nCafé Social – Part 1,2027-07-16T19:30:00Z,2027-07-16T16:45-04:00,Terrace,José Peña',
    ],
  ])('%s', async (_description, content) => {
    expect((await importIntoNewEvent(content)).sessions).toMatchObject([EXPECTED_SESSION]);
  });

  it.each([
    '7/16/27',
    '16/07/2027',
    '16.7.2027',
    '"Friday, July 16th, 2027"',
    '16-Jul-27',
    'Jul 16',
    '46584',
  ])('the date %s', async (date) => {
    const { sessions } = await importIntoNewEvent(CLEAN_CSV.replace('2027-07-16', date));

    expect(sessions).toMatchObject([EXPECTED_SESSION]);
  });

  it.each(['2:30 PM', '2:30pm', '2.30 p.m.', '14:30:00', '1430', '14h30'])(
    'the time %s',
    async (time) => {
      expect((await importIntoNewEvent(CLEAN_CSV.replace('14:30', time))).sessions).toMatchObject([
        EXPECTED_SESSION,
      ]);
    },
  );

  it('real Excel date and time cells, behind a cover sheet', async () => {
    const [header, [title, , , , room, speaker]] = CLEAN_ROWS;
    const times = ['14:30', '15:45'].map((time) =>
      createDateCell(`1899-12-30T${time}`, 'h:mm AM/PM'),
    );
    const workbook = writeExcelFile([
      { sheet: 'Read me', data: [['Instructions']] },
      {
        sheet: 'Friday',
        data: [
          header,
          [title, createDateCell('2027-07-16T00:00', 'm/d/yyyy'), ...times, room, speaker],
        ],
      },
    ]);

    const { report, sessions } = await importIntoNewEvent(await workbook.toBuffer());

    expect(sessions).toMatchObject([EXPECTED_SESSION]);
    expect(report.ignoredSheets).toEqual(['Read me']);
  });
});

it.each([
  ['2027-03-04', '2027-03-04T20:00:00.000Z'],
  ['2027-04-03', '2027-04-03T19:00:00.000Z'],
])('reads 3/4/2027 as the date of an event on %s', async (date, expectedStart) => {
  const eventDates = { startsAt: new Date(`${date}T15:00Z`), endsAt: new Date(`${date}T23:00Z`) };

  const { sessions } = await importIntoNewEvent(`${HEADER}\nTalk,3/4/2027,14:00,15:00`, eventDates);

  expect(sessions).toMatchObject([{ startsAt: expectedStart }]);
});

it('ends a late session on the next day', async () => {
  const { sessions } = await importIntoNewEvent(`${HEADER}\nParty,2027-07-16,11:00 PM,1:00 AM`);

  expect(sessions).toMatchObject([{ endsAt: '2027-07-17T06:00:00.000Z' }]);
});

it.each([
  ['<p>One &amp; <b>two</b></p><script>alert(1)</script>', 'One & two'],
  ['Q&A on List<String>', 'Q&A on List<String>'],
])('reads the description %s as text', async (cell, expectedDescription) => {
  const { sessions } = await importIntoNewEvent(
    `${HEADER},Description\nTalk,2027-07-16,14:00,15:00,${cell}`,
  );

  expect(sessions).toMatchObject([{ description: expectedDescription }]);
});

it.each([
  ['Reed, Marcus; Bell, Andre', ['Reed, Marcus', 'Bell, Andre']],
  ['Marcus Reed, Jr., Andre\nBell', ['Marcus Reed, Jr.', 'Andre Bell']],
  ['Marcus Reed\nAndre Bell', ['Marcus Reed', 'Andre Bell']],
])('splits the speakers %j', async (cell, expectedNames) => {
  const { sessions } = await importIntoNewEvent(
    `${HEADER},Speakers\nTalk,2027-07-16,14:00,15:00,"${cell}"`,
  );

  expect(sessions).toMatchObject([{ speakers: expectedNames }]);
});

it.each([
  [',2027-07-16,2:00 PM,3:00 PM', 'missing_title'],
  ['Talk,,2:00 PM,3:00 PM', 'missing_date'],
  ['Talk,2027-07-16,,', 'missing_start'],
  ['Talk,2027-07-16,2:00 PM,', 'missing_end'],
  ['Talk,2027-02-30,2:00 PM,3:00 PM', 'invalid_date'],
  ['Talk,2027-07-16,after lunch,3:00 PM', 'invalid_time'],
  ['Talk,2027-07-16,2:00,3:00 PM', 'ambiguous_time'],
  ['Talk,2027-03-14,2:30 AM,4:00 AM', 'nonexistent_time'],
  ['Talk,2027-07-16,2:00 PM,2:00 PM', 'zero_length'],
  ['Talk,2027-07-16,2:00 PM,1:00 PM', 'end_before_start'],
  ['Talk, part 2,2027-07-16,2:00 PM,3:00 PM', 'extra_cells'],
  ['Ta\0lk,2027-07-16,2:00 PM,3:00 PM', 'invalid_text'],
  ['valid,2027-07-16,9:00 AM,10:00 AM', 'duplicate_row'],
])('reports the row %j as %s and imports the rest', async (row, expectedCode) => {
  const { report } = await importIntoNewEvent(
    `${HEADER}\nValid,2027-07-16,9:00 AM,10:00 AM\n\n${row}`,
  );

  expect(report).toMatchObject({
    createdCount: 1,
    rowErrors: [{ rowNumber: 4, code: expectedCode }],
  });
});

describe('a file is refused, with the cause, when it has', () => {
  const SHEET_PATH = 'xl/worksheets/sheet1.xml';

  it.each([
    ['no header', 'Talk,2027-07-16,14:00,15:00', 'schedule_header_not_found'],
    [
      'two title columns',
      `${HEADER},title\nA,2027-07-16,14:00,15:00,B`,
      'schedule_duplicate_column',
    ],
    [
      'neither AM/PM nor an hour above 12',
      `${HEADER}\nTalk,2027-07-16,9:00,10:00`,
      'schedule_ambiguous_times',
    ],
    [
      'dates that the event does not decide',
      `${HEADER}\nTalk,3/4/2027,14:00,15:00`,
      'schedule_ambiguous_dates',
    ],
    [
      'an unclosed quote',
      `${HEADER}\n"Talk,2027-07-16,14:00,15:00\nNext`,
      'schedule_unclosed_quote',
    ],
    ['5,001 rows', HEADER + '\nTalk,2027-07-16,14:00,15:00'.repeat(5001), 'schedule_too_many_rows'],
    ['more than 10 MB', 'x'.repeat(10 * 1024 * 1024 + 1), 'payload_too_large'],
    ['PDF content', '%PDF-1.7\n', 'schedule_unreadable'],
    [
      'a sheet that expands enormously',
      createZip(SHEET_PATH, Buffer.alloc(50_000_000)),
      'payload_too_large',
    ],
    [
      'a sheet that understates its size',
      createZip(SHEET_PATH, Buffer.alloc(50_000_000), 100),
      'schedule_unreadable',
    ],
    [
      'a cell in the last row',
      createZip(SHEET_PATH, Buffer.from('<c r="XFD1048576"><v>1</v></c>')),
      'schedule_too_many_rows',
    ],
  ])('%s', async (_description, content, expectedCode) => {
    const { report, sessions } = await importIntoNewEvent(content);

    expect([report.code, sessions]).toEqual([expectedCode, []]);
  });
});
