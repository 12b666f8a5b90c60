import { fieldOverrides, indexes } from '@/firestore.indexes.json';

import { readQuerySources } from './ordered-fields';

const QUERIED_FIELD_PATTERN = /\b(?:where|orderBy)\(\s*'(\w+)/g;

// The emulator runs a query on an exempt field, which Firestore refuses.
it('exempts no field that a query uses without a composite index', () => {
  const queriedFields = readQuerySources().flatMap((source) =>
    Array.from(source.matchAll(QUERIED_FIELD_PATTERN), (match) => match[1]),
  );
  const compositeFields = indexes.flatMap(({ collectionGroup, fields }) =>
    fields.map(({ fieldPath }) => `${collectionGroup}.${fieldPath}`),
  );

  const conflicts = fieldOverrides
    .filter(({ fieldPath }) => queriedFields.includes(fieldPath))
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`)
    .filter((field) => !compositeFields.includes(field));

  expect(conflicts).toEqual([]);
});
