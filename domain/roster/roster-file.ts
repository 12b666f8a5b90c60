import { MAX_MEMBER_COUNT } from '@/domain/members/member';
import { formatCount } from '@/domain/text/format-count';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTE_COUNT = 10 * BYTES_PER_MEGABYTE;
/** The size of a workbook's XML after decompression. */
export const MAX_UNPACKED_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;
/** Includes blank lines, and line breaks within a cell. */
export const MAX_LINE_COUNT = 50_000;
/** Non-empty rows, with room for titles and headers. Reading stops here, before the people can be counted. */
export const MAX_RECORD_COUNT = MAX_MEMBER_COUNT + 500;
export const MAX_SHEET_COUNT = 100;
export const MAX_COLUMN_COUNT = 200;
export const MAX_CELL_LENGTH = 10_000;
export const MAX_ROW_LENGTH = 100_000;

const REMOVE_COLUMNS_ADVICE = 'Remove the columns you don’t need and try again.';

export const FILE_MESSAGES = {
  notUtf8Csv:
    'We can’t read this file. Open it in Excel, Numbers or Google Sheets, save it as “CSV UTF-8” or .xlsx and try again.',
  unreadableWorkbook:
    'We can’t read this workbook. Save it again as .xlsx, without a password, or as “CSV UTF-8”.',
  noAddresses: 'We found no e-mail addresses. Each person needs one, in a file or a pasted list.',
  tooLarge: `You can import up to ${MAX_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE} MB at once. ${REMOVE_COLUMNS_ADVICE}`,
  workbookTooLarge: `A workbook can hold up to ${MAX_UNPACKED_BYTE_COUNT / BYTES_PER_MEGABYTE} MB once unpacked. Remove the sheets and columns you don’t need and try again.`,
  tooManySheets: `A workbook can have up to ${formatCount(MAX_SHEET_COUNT, 'sheet')}. Remove the sheets you don’t need and try again.`,
  tooManyRows: `You can import up to ${formatCount(MAX_MEMBER_COUNT, 'row')} at once.`,
  tooManyLines: `A file can have up to ${formatCount(MAX_LINE_COUNT, 'line')}, counting empty ones. Delete the empty rows and try again.`,
  tooManyColumns: `A file can have up to ${formatCount(MAX_COLUMN_COUNT, 'column')}. ${REMOVE_COLUMNS_ADVICE}`,
  cellTooLong: `A cell can hold up to ${formatCount(MAX_CELL_LENGTH, 'character')}. ${REMOVE_COLUMNS_ADVICE}`,
  rowTooLong: `A row can hold up to ${formatCount(MAX_ROW_LENGTH, 'character')}. ${REMOVE_COLUMNS_ADVICE}`,
};

export interface RosterRecord {
  /** As a spreadsheet numbers it: from 1, counting title, header and empty rows. */
  rowNumber: number;
  /** As the file has them. `readCell` cleans the ones that are used. */
  cells: string[];
}

/** A file that cannot be imported at all. `message` tells the admin what to do. */
export class RosterFileError extends Error {
  override readonly name = 'RosterFileError';
}

export function requireRosterSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) throw new RosterFileError(FILE_MESSAGES.tooLarge);
}

export function requireRecordSize({ rowNumber, cells }: RosterRecord): void {
  if (cells.length > MAX_COLUMN_COUNT) throw new RosterFileError(FILE_MESSAGES.tooManyColumns);
  if (cells.some((cell) => cell.length > MAX_CELL_LENGTH)) {
    throw new RosterFileError(`Row ${rowNumber} is too long. ${FILE_MESSAGES.cellTooLong}`);
  }
}

export function decodeRoster(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new RosterFileError(FILE_MESSAGES.notUtf8Csv, { cause: error });
  }
}
