import readXlsxFile from 'read-excel-file/universal';

import { isBlankRecord } from './read-cell';
import { requireRecordSize, type RosterRecord } from './roster-file';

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

/** `bytes` must come from `repackWorkbook`. */
export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  return (await readXlsxFile(bytes)).map(({ sheet, data }) => {
    const records = data
      .flatMap((values, index) =>
        values.some((value) => value !== null) ? { rowNumber: index + 1, cells: values.map(formatCell) } : [],
      )
      .filter((record) => !isBlankRecord(record));
    records.forEach(requireRecordSize);
    return { name: sheet, records };
  });
}
