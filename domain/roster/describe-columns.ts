import type { RosterTable } from './read-roster-table';

const MAX_EXAMPLE_LENGTH = 60;

interface ColumnDescription {
  index: number;
  title: string;
  example: string;
}

/** Describes each column that holds a value in at least one record. */
export function describeColumns({ columnTitles, records }: RosterTable): ColumnDescription[] {
  const columnCount =
    columnTitles?.length ?? records.reduce((count, { cells }) => Math.max(count, cells.length), 0);

  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    title: columnTitles?.[index] || `Column ${index + 1}`,
    example: records.find(({ cells }) => cells[index])?.cells[index]?.slice(0, MAX_EXAMPLE_LENGTH) ?? '',
  })).filter(({ example }) => example !== '');
}
