import { MAX_MEMBER_COUNT } from '@/domain/members/member';

import { mapColumnsByTitle, type ColumnMapping } from './column-mapping';
import { readAddressList } from './read-address-list';
import {
  countKnownTitles,
  isAddressLike,
  readCsvRecords,
  SAMPLE_ROW_COUNT,
  type RosterRecord,
} from './read-csv-records';
import { FILE_MESSAGES, requireRosterSize, RosterFileError } from './roster-file';

export interface RosterTable {
  /** Null when the text has no header row. */
  columnTitles: string[] | null;
  records: RosterRecord[];
  suggestedMapping: ColumnMapping;
}

// NUL marks UTF-16 or binary data, and U+FFFD marks letters that an earlier conversion lost.
const UNREADABLE_CHARACTER_PATTERN = /[\0\ufffd]/;
const OTHER_FORMAT_PATTERN = /^\s*(\{|\[\s*[{"]|<\?xml|<!doctype|<html|<table|%PDF|BEGIN:VCARD)/i;
const WORK_TITLE_PATTERN = /work|office|business|company|corp/i;

function hasAddress({ cells }: RosterRecord): boolean {
  return cells.some(isAddressLike);
}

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

/** Without known titles: the first column of addresses, and the first other column of words as the name. */
function mapColumnsByContent(records: readonly RosterRecord[]): ColumnMapping {
  const cells = records.find(hasAddress)?.cells ?? [];
  const nameIndex = cells.findIndex((cell) => /^[^@\d]+$/.test(cell));
  return { email: cells.findIndex(isAddressLike), ...(nameIndex !== -1 && { name: nameIndex }) };
}

function suggestMapping(columnTitles: string[] | null, records: readonly RosterRecord[]): ColumnMapping {
  const mapping = mapColumnsByTitle(columnTitles ?? []);
  const mappedIndexes = Object.values(mapping);
  if (mappedIndexes.length === 0) return mapColumnsByContent(records);
  if (mapping.email !== undefined || mapping.fallbackEmail !== undefined) return mapping;

  const addressIndexes = (records.find(hasAddress)?.cells ?? []).flatMap((cell, index) =>
    isAddressLike(cell) && !mappedIndexes.includes(index) ? [index] : [],
  );
  const addressIndex =
    addressIndexes.find((index) => WORK_TITLE_PATTERN.test(columnTitles?.[index] ?? '')) ?? addressIndexes[0];
  return addressIndex === undefined ? mapping : { ...mapping, email: addressIndex };
}

function readAddressTable(text: string): RosterTable | null {
  const records = readAddressList(text);
  return records && { columnTitles: null, records, suggestedMapping: { email: 0, name: 1 } };
}

function splitTable(text: string): RosterTable {
  // A mail client's `"Name" <address>` is not valid CSV, so it cannot be searched for a header.
  const quotedAddressTable = /" *<\S+@/.test(text) && readAddressTable(text);
  if (quotedAddressTable) return quotedAddressTable;

  const allRecords = readCsvRecords(text);
  const knownHeaderIndex = findKnownHeaderIndex(allRecords);
  const addressTable = knownHeaderIndex === -1 && readAddressTable(text);
  if (addressTable) return addressTable;

  const headerIndex = knownHeaderIndex === -1 ? findUnknownHeaderIndex(allRecords) : knownHeaderIndex;
  const columnTitles = allRecords[headerIndex]?.cells ?? null;
  const records = allRecords.slice(headerIndex + 1);
  return { columnTitles, records, suggestedMapping: suggestMapping(columnTitles, records) };
}

/** Reads a CSV file, pasted spreadsheet rows or a list of addresses. Throws `RosterFileError`. */
export function readRosterTable(text: string): RosterTable {
  requireRosterSize(text.length);
  if (UNREADABLE_CHARACTER_PATTERN.test(text) || OTHER_FORMAT_PATTERN.test(text)) {
    throw new RosterFileError(FILE_MESSAGES.notUtf8Csv);
  }

  const table = splitTable(text.replace(/\r\n?/g, '\n'));
  if (table.records.length > MAX_MEMBER_COUNT) throw new RosterFileError(FILE_MESSAGES.tooManyRows);
  if (!table.records.some(hasAddress)) throw new RosterFileError(FILE_MESSAGES.noAddresses);
  return table;
}
