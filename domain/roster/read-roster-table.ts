import { cleanText } from '@/domain/members/clean-values';
import { MAX_MEMBER_COUNT } from '@/domain/members/member';
import { runSteps, type Steps } from '@/domain/scheduling/steps';

import type { ColumnMapping } from './column-mapping';
import { isAddressList, readAddressList } from './read-address-list';
import { hasAddress, isAddressLike } from './read-cell';
import { readCsvRecords, SAMPLE_ROW_COUNT } from './read-csv-records';
import { countKnownTitles } from './recognise-title';
import {
  FILE_MESSAGES,
  MAX_LINE_COUNT,
  requireRosterSize,
  RosterFileError,
  type RosterRecord,
} from './roster-file';
import { sampleColumns, type RosterColumn } from './sample-columns';
import { suggestMapping } from './suggest-mapping';

export interface RosterTable {
  columns: RosterColumn[];
  records: RosterRecord[];
  /** The most common number of cells in a row. */
  usualCellCount: number;
  suggestedMapping: ColumnMapping;
  /** A list of addresses has no columns for the admin to check. */
  isAddressList: boolean;
}

// NUL marks UTF-16 or binary data, and U+FFFD marks letters that an earlier conversion lost.
const UNREADABLE_CHARACTER_PATTERN = /[\0\ufffd]/;
const OTHER_FORMAT_PATTERN = /^\s*(\{|\[\s*[{"]|<\?xml|<!doctype|<html|<table|%PDF|BEGIN:VCARD)/i;

/** Returns the index of the record with the most known titles, or -1. */
function findKnownHeaderIndex(records: readonly RosterRecord[]): number {
  const titleCounts = records
    .slice(0, SAMPLE_ROW_COUNT)
    .map((record) => (hasAddress(record) ? 0 : countKnownTitles(record.cells)));
  const highestCount = Math.max(0, ...titleCounts);
  const index = titleCounts.indexOf(highestCount);
  // Below the first address, a single match is more likely a value, such as the job title "Manager".
  const isHeader = highestCount > 1 || (highestCount === 1 && !records.slice(0, index).some(hasAddress));
  return isHeader ? index : -1;
}

/** Takes the record above the first address as the header when it has a title for the address column. */
function findUnknownHeaderIndex(records: readonly RosterRecord[]): number {
  const firstDataIndex = records.findIndex(hasAddress);
  const addressIndex = records[firstDataIndex]?.cells.findIndex(isAddressLike) ?? -1;
  const cells = records[firstDataIndex - 1]?.cells ?? [];
  const isHeader = cells.length > 1 && !!cells[addressIndex] && !cells.join('').includes('@');
  return isHeader ? firstDataIndex - 1 : -1;
}

/** A tie goes to the count that occurs first, which is the header's when there is one. */
function findUsualCellCount(records: readonly RosterRecord[]): number {
  const rowCounts = new Map<number, number>();
  for (const { cells } of records) rowCounts.set(cells.length, (rowCounts.get(cells.length) ?? 0) + 1);
  return [...rowCounts].sort((first, second) => second[1] - first[1])[0]?.[0] ?? 0;
}

function requirePeople(records: readonly RosterRecord[]): void {
  if (records.length > MAX_MEMBER_COUNT) throw new RosterFileError(FILE_MESSAGES.tooManyRows);
  if (!records.some(hasAddress)) throw new RosterFileError(FILE_MESSAGES.noAddresses);
}

/** Finds the header among the non-empty records of a file or a worksheet. Throws `RosterFileError`. */
export function* createRosterTable(allRecords: readonly RosterRecord[]): Steps<RosterTable> {
  const knownHeaderIndex = findKnownHeaderIndex(allRecords);
  const headerIndex = knownHeaderIndex === -1 ? findUnknownHeaderIndex(allRecords) : knownHeaderIndex;
  const header = allRecords[headerIndex];
  // Paged reports and joined files repeat the header.
  const records = allRecords
    .slice(headerIndex + 1)
    .filter(({ cells }) => !header?.cells.every((title, index) => title === cells[index]));
  requirePeople(records);

  const usualCellCount = findUsualCellCount(header ? [header, ...records] : records);
  const columnCount = records.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const titles = header?.cells.map(cleanText) ?? Array<string>(columnCount).fill('');
  const columns = yield* sampleColumns(titles, records);
  return {
    columns,
    records,
    usualCellCount,
    suggestedMapping: suggestMapping(columns),
    isAddressList: false,
  };
}

function* createAddressTable(records: RosterRecord[]): Steps<RosterTable> {
  requirePeople(records);
  const columns = yield* sampleColumns(['', ''], records);
  return {
    columns,
    records,
    usualCellCount: 2,
    suggestedMapping: { email: [0], name: [1] },
    isAddressList: true,
  };
}

function requireLineCount(text: string): void {
  const lineEndPattern = /\r\n?|\n/g;
  for (let lineCount = 1; lineEndPattern.test(text); lineCount += 1) {
    if (lineCount > MAX_LINE_COUNT) throw new RosterFileError(FILE_MESSAGES.tooManyLines);
  }
}

/** `readRosterTable`, for a caller that pauses between steps. */
export function* readRosterTableInSteps(fileText: string): Steps<RosterTable> {
  requireRosterSize(fileText.length);
  requireLineCount(fileText);
  if (UNREADABLE_CHARACTER_PATTERN.test(fileText) || OTHER_FORMAT_PATTERN.test(fileText)) {
    throw new RosterFileError(FILE_MESSAGES.notUtf8Csv);
  }

  const text = fileText.replace(/\r\n?/g, '\n').replace(/\ufeff+/g, '');
  if (isAddressList(text)) return yield* createAddressTable(readAddressList(text));
  return yield* createRosterTable(yield* readCsvRecords(text));
}

/** Reads a CSV file, pasted spreadsheet rows or a list of addresses. Throws `RosterFileError`. */
export function readRosterTable(text: string): RosterTable {
  return runSteps(readRosterTableInSteps(text));
}
