import { stringify } from 'csv-stringify/sync';
import { RawResponse } from './defineRoute.ts';

export type CsvRow = (string | number | null | undefined)[];

/** Excel needs the byte-order mark to read UTF-8, and would run a cell that starts with "=". */
export function createCsvResponse(fileName: string, rows: CsvRow[]): RawResponse {
  const csv = stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
  return new RawResponse((response) => response.attachment(fileName).send(csv));
}
