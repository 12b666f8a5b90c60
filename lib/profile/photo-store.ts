interface PhotoOwner {
  orgId: string;
  memberId: string;
}

/** A photo never changes: a new photo has a new `photoPath`, so a cached copy never goes stale. */
export interface PhotoStore {
  /** Stores a base64-encoded JPEG and returns its `photoPath`. */
  uploadPhoto(owner: PhotoOwner, jpegBase64: string): Promise<string>;
  /** Returns a URI that `expo-image` can display. */
  getPhotoUri(photoPath: string): Promise<string>;
  deletePhoto(photoPath: string): Promise<void>;
  /** Removes this device's copy of one photo. */
  evictPhoto(photoPath: string): Promise<void>;
  /** Removes this device's copy of every photo. */
  clearCache(): Promise<void>;
}

/** A device's copies of photos. */
export interface PhotoCache {
  findPhotoUri(photoPath: string): string | null;
  /** Returns the copy's URI. */
  writePhoto(photoPath: string, jpegBase64: string): string;
  deletePhoto(photoPath: string): void;
  deleteAllPhotos(): void;
}
