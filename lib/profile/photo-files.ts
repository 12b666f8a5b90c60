import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoCache } from './photo-store';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.cache, 'profile-photos');
}

function getPhotoFile(photoPath: string, extension = 'jpg'): File {
  return new File(getPhotoDirectory(), `${photoPath.replaceAll('/', '-')}.${extension}`);
}

function findPhotoUri(photoPath: string): string | null {
  const file = getPhotoFile(photoPath);
  return file.exists ? file.uri : null;
}

function writePhoto(photoPath: string, jpegBase64: string): string {
  // The rename is atomic, so an interrupted write cannot leave a truncated photo in the cache.
  const file = getPhotoFile(photoPath, 'partial');
  file.create({ intermediates: true, overwrite: true });
  file.write(jpegBase64, { encoding: 'base64' });
  file.moveSync(getPhotoFile(photoPath), { overwrite: true });
  return getPhotoFile(photoPath).uri;
}

function deletePhoto(photoPath: string): void {
  const file = getPhotoFile(photoPath);
  if (file.exists) file.delete();
}

function deleteAllPhotos(): void {
  const directory = getPhotoDirectory();
  if (directory.exists) directory.delete();
}

export const photoFileCache: PhotoCache = { findPhotoUri, writePhoto, deletePhoto, deleteAllPhotos };
