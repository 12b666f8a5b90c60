import { collection, doc, getDocFromServer, serverTimestamp, type Firestore } from 'firebase/firestore';

import { photoSchema } from '@/domain/profile/photo';
import { parseDocument } from '@/domain/validation/parse-document';
import { commitWrite } from '@/lib/firestore/direct-writes';

import { photoFileCache } from './photo-files';
import type { PhotoCache, PhotoStore } from './photo-store';

/** Keeps each JPEG in the `photos` document that `photoPath` names, and a copy in `cache`. */
export function createFirestorePhotoStore(
  firestore: Firestore,
  cache: PhotoCache = photoFileCache,
): PhotoStore {
  const pendingDownloads = new Map<string, Promise<string>>();

  async function downloadPhoto(photoPath: string): Promise<string> {
    try {
      const { jpegBase64 } = parseDocument(await getDocFromServer(doc(firestore, photoPath)), photoSchema);
      // Writing it now would restore a photo that a sign-out or a deletion has just removed.
      if (!pendingDownloads.has(photoPath)) throw new Error(`${photoPath} was evicted during its download`);
      return cache.writePhoto(photoPath, jpegBase64);
    } finally {
      pendingDownloads.delete(photoPath);
    }
  }

  async function evictPhoto(photoPath: string): Promise<void> {
    pendingDownloads.delete(photoPath);
    cache.deletePhoto(photoPath);
  }

  return {
    async uploadPhoto({ orgId, memberId }, jpegBase64) {
      const photoPath = `photos/${memberId}_${doc(collection(firestore, 'photos')).id}`;
      const photo = { orgId, memberId, jpegBase64, createdAt: serverTimestamp() };
      await commitWrite(firestore, (transaction) => transaction.set(doc(firestore, photoPath), photo));
      cache.writePhoto(photoPath, jpegBase64);
      return photoPath;
    },
    async getPhotoUri(photoPath) {
      const cachedUri = cache.findPhotoUri(photoPath);
      if (cachedUri !== null) return cachedUri;

      const download = pendingDownloads.get(photoPath) ?? downloadPhoto(photoPath);
      pendingDownloads.set(photoPath, download);
      return download;
    },
    async deletePhoto(photoPath) {
      await commitWrite(firestore, (transaction) => transaction.delete(doc(firestore, photoPath)));
      await evictPhoto(photoPath);
    },
    evictPhoto,
    async clearCache() {
      pendingDownloads.clear();
      cache.deleteAllPhotos();
    },
  };
}
