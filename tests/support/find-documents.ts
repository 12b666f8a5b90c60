import { adminFirestore } from './admin';

/** Returns the paths of all documents, in every collection, whose id or data contains one of `texts`. */
export async function findDocumentsContaining(texts: string[]) {
  const collections = await adminFirestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => {
      const content = document.id + JSON.stringify(document.data());
      return texts.some((text) => content.includes(text));
    })
    .map(({ ref }) => ref.path);
}
