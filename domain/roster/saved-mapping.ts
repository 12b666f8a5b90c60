import * as z from 'zod/mini';

import { defineContract } from '@/domain/callables/callable-contract';
import { normaliseText } from '@/domain/text/normalise-text';

import {
  assignColumn,
  getColumns,
  getMappedField,
  ROSTER_FIELDS,
  type ColumnMapping,
  type RosterField,
} from './column-mapping';
import type { RosterTable } from './read-roster-table';
import { MAX_COLUMN_COUNT } from './roster-file';

const MAX_SAVED_TITLE_LENGTH = 200;

/** The mapping of an organisation's last import. It names only the columns that were used. */
export const savedMappingSchema = z.object({
  columnCount: z.int(),
  /** These were not displayed, so their absence from the mapping is not an explicit choice. */
  emptyColumnIndexes: z.array(z.int()).check(z.maxLength(MAX_COLUMN_COUNT)),
  columns: z
    .array(
      z.object({
        title: z.string().check(z.maxLength(MAX_SAVED_TITLE_LENGTH)),
        field: z.enum(ROSTER_FIELDS),
      }),
    )
    .check(z.minLength(1), z.maxLength(MAX_COLUMN_COUNT)),
});

export type SavedMapping = z.infer<typeof savedMappingSchema>;

export const getImportMappingContract = defineContract({
  name: 'getImportMapping',
  input: z.null(),
  output: z.nullable(savedMappingSchema),
});

export const saveImportMappingContract = defineContract({
  name: 'saveImportMapping',
  input: savedMappingSchema,
  output: z.null(),
});

function listTitleKeys({ columns }: RosterTable): string[] {
  return columns.map(({ title }) => normaliseText(title).slice(0, MAX_SAVED_TITLE_LENGTH));
}

/** Returns -1 when no column has `title`, or several do. */
function findOnlyColumn(titleKeys: readonly string[], title: string): number {
  const index = titleKeys.indexOf(title);
  return title !== '' && index === titleKeys.lastIndexOf(title) ? index : -1;
}

/** Returns null when a title does not identify each mapped column, as in a list without a header. */
export function toSavedMapping(table: RosterTable, mapping: ColumnMapping): SavedMapping | null {
  const titleKeys = listTitleKeys(table);
  const columns = ROSTER_FIELDS.flatMap((field) =>
    getColumns(mapping, field).map((index) => ({ title: titleKeys[index] ?? '', field })),
  );
  const isIdentified = columns.every(({ title }) => findOnlyColumn(titleKeys, title) !== -1);
  const emptyColumnIndexes = table.columns.flatMap(({ index, samples }) => (samples.length > 0 ? [] : index));
  return isIdentified ? { columnCount: titleKeys.length, emptyColumnIndexes, columns } : null;
}

/** Adds the columns that displace nothing in `mapping`. */
function fillMapping(
  mapping: ColumnMapping,
  columns: readonly { field: RosterField; index: number }[],
): ColumnMapping {
  return columns
    .filter(({ field, index }) => index !== -1 && !mapping[field] && !getMappedField(mapping, index))
    .reduce((result, { field, index }) => assignColumn(result, index, field), mapping);
}

interface RestoredMapping {
  mapping: ColumnMapping;
  /** True when the table has the layout that `saved` was confirmed for. */
  isSameLayout: boolean;
}

/**
 * For the same layout, the saved choices replace the suggestion. For another layout, they only fill
 * fields that have no suggestion.
 */
export function restoreMapping(table: RosterTable, saved: SavedMapping | null): RestoredMapping {
  if (!saved) return { mapping: table.suggestedMapping, isSameLayout: false };

  const titleKeys = listTitleKeys(table);
  const columns = saved.columns.map(({ title, field }) => ({
    field,
    index: findOnlyColumn(titleKeys, title),
  }));
  const isSameLayout = saved.columnCount === titleKeys.length && columns.every(({ index }) => index !== -1);
  const { suggestedMapping } = table;
  if (!isSameLayout) return { mapping: fillMapping(suggestedMapping, columns), isSameLayout };

  const mapping = columns.reduce<ColumnMapping>(
    (result, { field, index }) => assignColumn(result, index, field),
    {},
  );
  const newColumns = saved.emptyColumnIndexes.flatMap((index) => {
    const field = getMappedField(suggestedMapping, index);
    return field ? { field, index } : [];
  });
  return { mapping: fillMapping(mapping, newColumns), isSameLayout };
}
