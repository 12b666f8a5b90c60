import readXlsxFile from 'read-excel-file/universal';

import { isBlankRecord } from './read-cell';
import { requireRecordSize, type RosterRecord } from './roster-file';
import type { WorkbookSection } from './split-workbook';

export interface Worksheet {
  name: string;
  /** The non-empty rows. */
  records: RosterRecord[];
}

function formatCell(value: unknown): string {
  // The reader gives a date cell as midnight UTC. `toJSON` returns null for a date that is out of range.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return String(value ?? '');
}

/** Returns every worksheet of the workbook, with the records that the section holds of it. */
export async function readWorkbookSection({ bytes, rowOffset }: WorkbookSection): Promise<Worksheet[]> {
  return (await readXlsxFile(bytes)).map(({ sheet, data }) => {
    const records = data
      .flatMap((values, index) =>
        values.some((value) => value !== null)
          ? { rowNumber: rowOffset + index + 1, cells: values.map(formatCell) }
          : [],
      )
      .filter((record) => !isBlankRecord(record));
    records.forEach(requireRecordSize);
    return { name: sheet, records };
  });
}

/** Gives every record the worksheet's width. A section is only as wide as its own widest row. */
export function padRecords(records: readonly RosterRecord[]): RosterRecord[] {
  const columnCount = records.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return records.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.concat(Array<string>(columnCount - cells.length).fill('')),
  }));
}
