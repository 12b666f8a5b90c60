import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, type ImagePickerOptions } from 'expo-image-picker';

import { calculateSquareCrop, PHOTO_SIZE_PX } from '@/domain/profile/photo';
import type { AppServices } from '@/lib/services/app-services';

import type { PhotoSource } from './photo-permission';

type PickerServices = Pick<AppServices, 'requestPhotoPermission' | 'deleteTemporaryFiles' | 'crashReporter'>;
type PickResult = { status: 'picked'; jpegBase64: string } | { status: 'denied' | 'cancelled' };

const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] };

// The manipulator encodes the decoded pixels alone, so the result has none of the source's EXIF location.
async function encodeSquareJpeg(sourceUri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0, so the size comes from the decoded image.
  const source = await context.renderAsync();
  const square = await context
    .crop(calculateSquareCrop(source))
    .resize({ width: PHOTO_SIZE_PX, height: PHOTO_SIZE_PX })
    .renderAsync();
  return square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
}

/** Asks for the permission, opens the system picker and returns the photo as a 512 px square. */
export async function pickPhoto(
  { requestPhotoPermission, deleteTemporaryFiles, crashReporter }: PickerServices,
  source: PhotoSource,
): Promise<PickResult> {
  if (!(await requestPhotoPermission(source))) return { status: 'denied' };

  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker(PICKER_OPTIONS);
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  // Both files are copies in the app's cache directory, where they would outlive the session.
  const deleteFile = (uri: string): Promise<void> =>
    deleteTemporaryFiles([uri]).catch(crashReporter.reportError);
  const jpeg = await encodeSquareJpeg(asset.uri).finally(() => deleteFile(asset.uri));
  await deleteFile(jpeg.uri);
  if (!jpeg.base64) throw new Error('saveAsync returned no base64 data');
  return { status: 'picked', jpegBase64: jpeg.base64 };
}
