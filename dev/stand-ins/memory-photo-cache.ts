import type { PhotoCache } from '@/lib/profile/photo-store';

/** Holds each copy as a data URI. After a reload the photo store downloads it again. */
export function createMemoryPhotoCache(): PhotoCache {
  const uriByPhotoPath = new Map<string, string>();

  return {
    findPhotoUri: (photoPath) => uriByPhotoPath.get(photoPath) ?? null,
    writePhoto(photoPath, jpegBase64) {
      const uri = `data:image/jpeg;base64,${jpegBase64}`;
      uriByPhotoPath.set(photoPath, uri);
      return uri;
    },
    deletePhoto: (photoPath) => uriByPhotoPath.delete(photoPath),
    deleteAllPhotos: () => uriByPhotoPath.clear(),
  };
}
