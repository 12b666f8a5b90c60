interface IndexField {
  fieldPath: string;
  order?: 'ASCENDING' | 'DESCENDING';
  arrayConfig?: 'CONTAINS';
}

/** An entry of firestore.indexes.json. */
export interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

const DOCUMENT_NAME_FIELD = '__name__';

function formatField({ fieldPath, order, arrayConfig }: IndexField): string {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

export function formatIndex({ collectionGroup, fields }: CompositeIndex): string {
  return `${collectionGroup} (${fields.map(formatField).join(', ')})`;
}

/**
 * The emulator reports a query's equality fields in alphabetical order, then its ordered fields, without
 * marking the boundary. So the equality fields end where that order does, and exclude any trailing field
 * that the source code sorts, sums or compares by range.
 */
function countEqualityFields(fields: IndexField[], orderedFieldPaths: ReadonlySet<string>): number {
  const boundaryIndex = fields.findIndex(
    (field, index) => field.order === 'DESCENDING' || field.fieldPath < (fields[index - 1]?.fieldPath ?? ''),
  );
  const candidates = boundaryIndex === -1 ? fields : fields.slice(0, boundaryIndex);
  return candidates.findLastIndex((field) => !orderedFieldPaths.has(field.fieldPath)) + 1;
}

/** An index serves a query whatever the order of its equality fields. */
function getIndexKey({ collectionGroup, queryScope, fields }: CompositeIndex, equalityCount: number): string {
  const fieldKeys = fields.map(formatField);
  return [
    collectionGroup,
    queryScope,
    ...fieldKeys.slice(0, equalityCount).sort(),
    ...fieldKeys.slice(equalityCount),
  ].join();
}

/** Returns the indexes that the reported queries need and `declaredIndexes` lacks. */
export function findMissingIndexes(
  reportedIndexes: readonly CompositeIndex[],
  declaredIndexes: readonly CompositeIndex[],
  orderedFieldPaths: ReadonlySet<string>,
): CompositeIndex[] {
  return reportedIndexes.flatMap((report) => {
    const fields = report.fields.filter((field) => field.fieldPath !== DOCUMENT_NAME_FIELD);
    const equalityCount = countEqualityFields(fields, orderedFieldPaths);
    // Firestore serves these from its automatic single-field indexes.
    if (fields.length < 2 || equalityCount === fields.length) return [];

    const isNameOrderImplicit = report.fields.at(-1)?.order === (fields.at(-1)?.order ?? 'ASCENDING');
    const requiredIndex = isNameOrderImplicit ? { ...report, fields } : report;
    const requiredKey = getIndexKey(requiredIndex, equalityCount);
    const isDeclared = declaredIndexes.some((index) => getIndexKey(index, equalityCount) === requiredKey);
    return isDeclared ? [] : [requiredIndex];
  });
}
