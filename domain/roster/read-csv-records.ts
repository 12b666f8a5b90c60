import Papa from 'papaparse';

import { mapColumnsByTitle } from './column-mapping';
import { RosterFileError } from './roster-file';

export interface RosterRecord {
  rowNumber: number;
  cells: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
export const SAMPLE_ROW_COUNT = 30;
// A character outside printable ASCII, or a leading, repeated or trailing space. Most cells have none.
const NEEDS_CLEANING_PATTERN = /[^ -~]|^ | {2}| $/;

export function cleanCell(cell: string): string {
  if (!NEEDS_CLEANING_PATTERN.test(cell)) return cell;
  return cell
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isAddressLike(cell: string): boolean {
  return /^[^\s@,;|]+@[^\s@,;|]+$/.test(cell);
}

export function countKnownTitles(cells: readonly string[]): number {
  return Object.keys(mapColumnsByTitle(cells)).length;
}

/** Counts the cells that are column titles or addresses when `text` is split at `delimiter`. */
function scoreDelimiter(text: string, delimiter: string): number {
  return Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT, skipEmptyLines: 'greedy' })
    .data.map((cells) => cells.map(cleanCell))
    .reduce((score, cells) => score + countKnownTitles(cells) + cells.filter(isAddressLike).length, 0);
}

// Papa Parse guesses from uniform row lengths, which a title above the header defeats.
function chooseDelimiter(text: string): string | undefined {
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(text, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

/** Returns the non-empty records of `text`, whose line ends must be LF. */
export function readCsvRecords(text: string): RosterRecord[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: chooseDelimiter(text), newline: '\n' });

  // After an unmatched quotation mark, the following rows merge into one cell.
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    throw new RosterFileError(
      `Row ${(quoteError.row ?? 0) + 1} has a stray quotation mark. Correct it, or save the file again as “CSV UTF-8”.`,
    );
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean));
}
