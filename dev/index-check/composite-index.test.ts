import { type CompositeIndex, findMissingIndexes } from './composite-index';

const ORDERED_FIELD_PATHS = new Set(['createdAt', 'updatedAt', 'recipientCount']);

/** A leading "-" marks a descending field. */
function createIndex(...fieldPaths: string[]): CompositeIndex {
  return {
    collectionGroup: 'feedback',
    queryScope: 'COLLECTION',
    fields: fieldPaths.map((fieldPath) => ({
      fieldPath: fieldPath.replace('-', ''),
      order: fieldPath.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
    })),
  };
}

function findMissingIndexesFor(report: CompositeIndex, ...declaredIndexes: CompositeIndex[]) {
  return findMissingIndexes([report], declaredIndexes, ORDERED_FIELD_PATHS);
}

describe('findMissingIndexes', () => {
  it('requires no index for an equality-only query', () => {
    expect(findMissingIndexesFor(createIndex('orgId', 'toId', '__name__'))).toEqual([]);
  });

  it('requires an index for an equality filter with a descending order', () => {
    expect(findMissingIndexesFor(createIndex('orgId', '-rank', '-__name__'))).toEqual([
      createIndex('orgId', '-rank'),
    ]);
  });

  it('requires an index for an ascending order that breaks the alphabetical order', () => {
    expect(findMissingIndexesFor(createIndex('orgId', 'name', '__name__'))).toEqual([
      createIndex('orgId', 'name'),
    ]);
  });

  it('requires an index for an ascending order on a field that the source sorts by', () => {
    expect(findMissingIndexesFor(createIndex('orgId', 'updatedAt', '__name__'))).toEqual([
      createIndex('orgId', 'updatedAt'),
    ]);
  });

  it('keeps a document name order that differs from the last field’s', () => {
    const report = createIndex('orgId', '-createdAt', '__name__');

    expect(findMissingIndexesFor(report, createIndex('orgId', '-createdAt'))).toEqual([report]);
  });

  it('accepts a declared index whose equality fields are in another order', () => {
    const report = createIndex('fromId', 'orgId', '-createdAt', '-__name__');

    expect(findMissingIndexesFor(report, createIndex('orgId', 'fromId', '-createdAt'))).toEqual([]);
  });

  it('rejects a declared index with the opposite direction', () => {
    const report = createIndex('orgId', '-createdAt', '-__name__');

    expect(findMissingIndexesFor(report, createIndex('orgId', 'createdAt'))).toHaveLength(1);
  });

  it('rejects a declared index whose ordered fields are in another order', () => {
    const report = createIndex('orgId', 'createdAt', 'recipientCount', '__name__');

    expect(findMissingIndexesFor(report, createIndex('orgId', 'recipientCount', 'createdAt'))).toHaveLength(
      1,
    );
  });
});
