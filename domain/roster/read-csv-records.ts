import Papa from 'papaparse';

import type { Steps } from '@/domain/scheduling/steps';

import { isAddressLike, isBlankRecord } from './read-cell';
import { countKnownTitles } from './recognise-title';
import {
  FILE_MESSAGES,
  MAX_COLUMN_COUNT,
  MAX_RECORD_COUNT,
  MAX_ROW_LENGTH,
  requireRecordSize,
  RosterFileError,
  type RosterRecord,
} from './roster-file';

const DELIMITERS = [',', ';', '\t', '|'];
/** How many rows are searched for the header. */
export const SAMPLE_ROW_COUNT = 30;

interface ParsedRow {
  cells: string[];
  hasStrayQuote: boolean;
  /** The offset in the parsed text at which the next row starts. */
  endOffset: number;
}

/** Counts the cells that are column titles or addresses when `sample` is split at `delimiter`. */
function scoreDelimiter(sample: string, delimiter: string): number {
  return Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT })
    .data.map((cells) => cells.slice(0, MAX_COLUMN_COUNT))
    .reduce((score, cells) => score + countKnownTitles(cells) + cells.filter(isAddressLike).length, 0);
}

// Papa Parse guesses from uniform row lengths, which a title above the header defeats.
function chooseDelimiter(text: string): string | undefined {
  const sample = text.slice(0, MAX_ROW_LENGTH).replace(/\n+/g, '\n');
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function parseRows(text: string, delimiter: string | undefined): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const hasStrayQuote = errors.some(({ type }) => type === 'Quotes');
      rows.push({ cells: data, hasStrayQuote, endOffset: meta.cursor });
    },
  });
  return rows;
}

function createOverflowError(rowNumber: number, hasOpenQuote: boolean): RosterFileError {
  const cause = hasOpenQuote ? 'has a stray quotation mark, or is too long' : 'is too long';
  return new RosterFileError(`Row ${rowNumber} ${cause}. ${FILE_MESSAGES.rowTooLong}`);
}

/**
 * Returns the non-empty records of `text`, which must have LF line ends and no byte-order mark.
 * Each step parses at most `MAX_ROW_LENGTH` characters, which bounds its time and memory.
 */
export function* readCsvRecords(text: string): Steps<RosterRecord[]> {
  const delimiter = chooseDelimiter(text);
  const records: RosterRecord[] = [];
  let rowNumber = 0;
  let offset = 0;

  while (offset < text.length) {
    const chunkEnd = offset + MAX_ROW_LENGTH + 1;
    const rows = parseRows(text.slice(offset, chunkEnd), delimiter);
    // The chunk's end cuts its last row, so the next chunk starts with that row.
    const partialRow = chunkEnd < text.length ? rows.pop() : undefined;
    const lastRow = rows.at(-1);
    if (!lastRow) throw createOverflowError(rowNumber + 1, partialRow?.hasStrayQuote ?? false);

    for (const { cells, hasStrayQuote } of rows) {
      rowNumber += 1;
      // After an unmatched quotation mark, the following rows merge into one cell.
      if (hasStrayQuote) {
        throw new RosterFileError(
          `Row ${rowNumber} has a stray quotation mark. Correct it, or save the file again as “CSV UTF-8”.`,
        );
      }
      const record = { rowNumber, cells };
      requireRecordSize(record);
      if (!isBlankRecord(record)) records.push(record);
    }
    if (records.length > MAX_RECORD_COUNT) throw new RosterFileError(FILE_MESSAGES.tooManyRows);
    offset = partialRow ? offset + lastRow.endOffset : text.length;
    yield;
  }
  return records;
}
