export interface PhotoOwner {
  orgId: string;
  memberId: string;
}

export interface PhotoStore {
  /** Stores a base64-encoded JPEG and returns its `photoPath`. */
  uploadPhoto(owner: PhotoOwner, jpegBase64: string): Promise<string>;
  /** Returns a URI that `expo-image` can display. */
  getPhotoUri(photoPath: string): Promise<string>;
  deletePhoto(photoPath: string): Promise<void>;
}
