import type { PhotoStore } from '@/lib/profile/photo-store';

/** A `PhotoStore` that keeps each photo as a data URI until the JavaScript context is reloaded. */
export function createMemoryPhotoStore(): PhotoStore {
  const uriByPhotoPath = new Map<string, string>();
  let uploadCount = 0;

  return {
    async uploadPhoto(owner, jpegBase64) {
      uploadCount += 1;
      const photoPath = `photos/${owner.memberId}_${uploadCount}`;
      uriByPhotoPath.set(photoPath, `data:image/jpeg;base64,${jpegBase64}`);
      return photoPath;
    },
    async getPhotoUri(photoPath) {
      const uri = uriByPhotoPath.get(photoPath);
      if (uri === undefined) throw new Error(`No photo is stored at photoPath "${photoPath}"`);
      return uri;
    },
    async deletePhoto(photoPath) {
      uriByPhotoPath.delete(photoPath);
    },
    // The map stands for the server, and this store has no device cache to remove anything from.
    evictPhoto: () => Promise.resolve(),
    clearCache: () => Promise.resolve(),
  };
}
