import type { Steps } from '@/domain/scheduling/steps';

import { getColumns, type ColumnMapping } from './column-mapping';
import { DATE_ORDERS, listDateReadings, listDistinctDates, type DateOrder } from './parse-date';
import { readCell } from './read-cell';
import type { RosterRecord } from './roster-file';

export interface DateQuestion {
  /** A value from the file that has several readings. */
  example: string;
  options: { order: DateOrder; date: string }[];
}

export interface DateOrderFinding {
  /** The order that the file's own dates prove, if they do. */
  order: DateOrder | null;
  question: DateQuestion | null;
}

/** A date such as 31/03/2025 proves the order for the whole file, unless another date contradicts it. */
export function* findDateOrder(
  records: readonly RosterRecord[],
  mapping: ColumnMapping,
): Steps<DateOrderFinding> {
  const indexes = [...getColumns(mapping, 'startDate'), ...getColumns(mapping, 'leavingDate')];
  const values = new Set(indexes.flatMap((index) => records.map((record) => readCell(record, index))));
  let possibleOrders: DateOrder[] = [...DATE_ORDERS];
  let example: string | undefined;
  let exampleDateCount = 1;

  for (const value of values) {
    const readings = listDateReadings(value);
    const dateCount = listDistinctDates(readings).length;
    if (dateCount > 0) possibleOrders = possibleOrders.filter((order) => readings[order]);
    if (dateCount > exampleDateCount) [example, exampleDateCount] = [value, dateCount];
    yield;
  }

  if (example === undefined) return { order: null, question: null };
  if (possibleOrders.length === 1) return { order: possibleOrders[0] ?? null, question: null };

  const readings = listDateReadings(example);
  const options = (possibleOrders.length > 0 ? possibleOrders : DATE_ORDERS).flatMap((order) => {
    const date = readings[order];
    return date ? { order, date } : [];
  });
  return { order: null, question: { example, options } };
}
