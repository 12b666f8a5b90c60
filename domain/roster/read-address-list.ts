import { MAX_MEMBER_COUNT } from '@/domain/members/member';

import { isAddressLike } from './read-cell';
import { countKnownTitles } from './recognise-title';
import {
  FILE_MESSAGES,
  MAX_CELL_LENGTH,
  requireRecordSize,
  RosterFileError,
  type RosterRecord,
} from './roster-file';

// `Name <address>`, a bare address, or any other text up to a comma, semicolon or line end.
const ENTRY_PATTERN =
  /("[^"\n]{0,200}" ?|[^\s,;<@][^,;\n<@]{0,200})?<([^<>\n]{0,300})>|[^\s,;]{1,300}@[^\s,;]+|[^\s,;][^,;\n]*/g;

/** Whether `text` lists addresses as a mail client does: `ada@example.com; "Bell, Ben" <ben@example.com>`. */
export function isAddressList(text: string): boolean {
  const sample = text.slice(0, MAX_CELL_LENGTH);
  if (/\S\t+\S/.test(sample)) return false;

  const entries: string[] = sample.match(ENTRY_PATTERN) ?? [];
  const otherEntries = entries.filter((entry) => !isAddressLike(entry));
  // A table without a header can hold more addresses than names, but it has several lines.
  const maxOtherShare = sample.trim().includes('\n') ? 0.25 : 0.5;
  return otherEntries.length < entries.length * maxOtherShare && countKnownTitles(otherEntries) === 0;
}

/** Each record holds an address and a name, which may be blank. */
export function readAddressList(text: string): RosterRecord[] {
  const records: RosterRecord[] = [];
  for (const [entry, name = '', address = entry] of text.matchAll(ENTRY_PATTERN)) {
    // Outlook puts single quotation marks around the name of an external recipient.
    const cells = [address, name].map((cell) => cell.replaceAll('"', '').replace(/^'(.*)' ?$/, '$1'));
    const record = { rowNumber: records.length + 1, cells };
    requireRecordSize(record);
    records.push(record);
    if (records.length > MAX_MEMBER_COUNT) throw new RosterFileError(FILE_MESSAGES.tooManyRows);
  }
  return records;
}
