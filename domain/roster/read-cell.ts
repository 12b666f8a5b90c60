import { cleanAddress, cleanText } from '@/domain/members/clean-values';

import type { RosterRecord } from './roster-file';

const MISSING_VALUE_PATTERN = /^(#?n\/a|null|none|nan|\\n|#(ref|value)!|[-–—]+)$/i;

/** Returns the cleaned cell, or a blank for a placeholder such as "N/A". */
export function readCell({ cells }: RosterRecord, columnIndex: number): string {
  const value = cleanText(cells[columnIndex] ?? '');
  return MISSING_VALUE_PATTERN.test(value) ? '' : value;
}

export function isAddressLike(cell: string): boolean {
  return cell.includes('@') && /^[^\s@,;|]+@[^\s@,;|]+$/.test(cleanAddress(cell));
}

export function hasAddress({ cells }: RosterRecord): boolean {
  return cells.some(isAddressLike);
}

export function isBlankRecord({ cells }: RosterRecord): boolean {
  return cells.every((cell) => cleanText(cell) === '');
}
