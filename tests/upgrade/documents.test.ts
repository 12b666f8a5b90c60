import { COLLECTIONS } from '@/domain/collections/collection-registry';
import { parseDocument } from '@/domain/validation/parse-document';
import { adminFirestore } from '@/tests/support/admin';
import { restoreReleasedCompany } from '@/tests/support/released-data';

import releasedDocuments from './format-1/firestore.json';

const documentPaths = Object.keys(releasedDocuments);
const releasedCollections = COLLECTIONS.filter(({ name }) =>
  documentPaths.some((documentPath) => documentPath.startsWith(`${name}/`)),
);

beforeAll(restoreReleasedCompany);

it.each(releasedCollections)('parses every released document of $name', async ({ name, schema }) => {
  const releasedPaths = documentPaths.filter((documentPath) => documentPath.startsWith(`${name}/`));
  const { docs } = await adminFirestore.collection(name).get();

  for (const document of docs) parseDocument(document, schema);

  expect(docs.map(({ ref }) => ref.path)).toEqual(expect.arrayContaining(releasedPaths));
});
