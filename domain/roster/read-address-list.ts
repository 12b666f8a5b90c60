import { cleanCell, type RosterRecord } from './read-csv-records';

function splitEntry(entry: string): string[][] {
  const [, name, address] = /^([^<]*)<([^<>]*)>$/.exec(entry) ?? [];
  if (name !== undefined && address !== undefined) return [[address.trim(), name.replaceAll('"', '').trim()]];

  const words = entry.replaceAll('"', '').split(' ');
  return words.every((word) => word.includes('@')) ? words.map((word) => [word]) : [[entry]];
}

/**
 * Reads addresses as a mail client lists them: `ada@example.com; "Bell, Ben" <ben@example.com>`.
 * Each record holds an address and an optional name. Returns null when `text` is a table instead.
 */
export function readAddressList(text: string): RosterRecord[] | null {
  if (/\S\t+\S/.test(text)) return null;

  const entries = (text.match(/(?:"[^"\n]*"|[^,;\n])+/g) ?? []).map(cleanCell).filter(Boolean);
  const addressCount = entries.filter((entry) => entry.includes('@')).length;
  if (addressCount * 2 <= entries.length) return null;

  return entries.flatMap(splitEntry).map((cells, index) => ({ rowNumber: index + 1, cells }));
}
