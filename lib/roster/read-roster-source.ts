import { hasAddress } from '@/domain/roster/read-cell';
import {
  createRosterTable,
  readRosterTableInSteps,
  type RosterTable,
} from '@/domain/roster/read-roster-table';
import { padRecords, readWorkbookSection, type Worksheet } from '@/domain/roster/read-workbook';
import {
  decodeRoster,
  FILE_MESSAGES,
  requireRosterSize,
  RosterFileError,
  type RosterRecord,
} from '@/domain/roster/roster-file';
import { splitWorkbook } from '@/domain/roster/split-workbook';
import { unpackWorkbook } from '@/domain/roster/unpack-workbook';
import { runStepsInSlices, waitForRender } from '@/domain/scheduling/steps';

import type { RosterFile } from './pick-roster-file';

export interface RosterSheet {
  name: string;
  table: RosterTable;
}

export interface RosterSource {
  name: string;
  /** A workbook's sheets that hold addresses, in its order. Text has one sheet. */
  sheets: [RosterSheet, ...RosterSheet[]];
}

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of an .xls file, and of a workbook with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

async function readWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    const recordsBySheet = new Map<string, RosterRecord[]>();
    for (const section of splitWorkbook(await runStepsInSlices(unpackWorkbook(bytes)))) {
      await waitForRender();
      for (const { name, records } of await readWorkbookSection(section)) {
        recordsBySheet.set(name, (recordsBySheet.get(name) ?? []).concat(records));
      }
    }
    return [...recordsBySheet].map(([name, records]) => ({ name, records: padRecords(records) }));
  } catch (error) {
    if (error instanceof RosterFileError) throw error;
    throw new RosterFileError(FILE_MESSAGES.unreadableWorkbook, { cause: error });
  }
}

async function readWorkbookSource({ name, bytes }: RosterFile): Promise<RosterSource> {
  const sheets: RosterSheet[] = [];
  for (const worksheet of await readWorksheets(bytes)) {
    if (!worksheet.records.some(hasAddress)) continue;
    sheets.push({
      name: worksheet.name,
      table: await runStepsInSlices(createRosterTable(worksheet.records)),
    });
  }
  const [firstSheet, ...otherSheets] = sheets;
  if (!firstSheet) throw new RosterFileError(FILE_MESSAGES.noAddresses);
  return { name, sheets: [firstSheet, ...otherSheets] };
}

/** Rejects with `RosterFileError` for unusable text. */
export async function readTextSource(name: string, text: string): Promise<RosterSource> {
  return { name, sheets: [{ name, table: await runStepsInSlices(readRosterTableInSteps(text)) }] };
}

/** Reads a CSV file or a workbook, whatever its extension. Rejects with `RosterFileError` for an unusable file. */
export async function readFileSource(file: RosterFile): Promise<RosterSource> {
  requireRosterSize(file.bytes.length);
  if (hasSignature(file.bytes, COMPOUND_FILE_SIGNATURE))
    throw new RosterFileError(FILE_MESSAGES.unreadableWorkbook);
  if (hasSignature(file.bytes, ZIP_SIGNATURE)) return readWorkbookSource(file);
  return readTextSource(file.name, decodeRoster(file.bytes));
}
