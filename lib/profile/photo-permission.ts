import { requestCameraPermissionsAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

/** Shows the system dialog if it is due, and returns whether access to `source` is granted. */
export async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
  const { granted } = await (source === 'camera'
    ? requestCameraPermissionsAsync()
    : requestMediaLibraryPermissionsAsync());
  return granted;
}
