import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export const PICKED_JPEG_BASE64 = Buffer.from('picked-jpeg').toString('base64');

function createTemporaryFile(fileName: string): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  return file;
}

/** Scripts the camera, the gallery and the manipulator, which are native code, for a 4000 × 3000 image. */
export function mockImagePicker(outcome: 'picked' | 'cancelled' | 'denied') {
  const [sourceFile, resultFile] = [createTemporaryFile('source.jpg'), createTemporaryFile('result.jpg')];
  const permission = { granted: outcome !== 'denied' } as ImagePicker.PermissionResponse;
  const result: ImagePicker.ImagePickerResult =
    outcome === 'picked'
      ? { canceled: false, assets: [{ uri: sourceFile.uri, width: 0, height: 0 }] }
      : { canceled: true, assets: null };
  jest.spyOn(ImagePicker, 'requestCameraPermissionsAsync').mockResolvedValue(permission);
  jest.spyOn(ImagePicker, 'requestMediaLibraryPermissionsAsync').mockResolvedValue(permission);
  jest.spyOn(ImagePicker, 'launchCameraAsync').mockClear().mockResolvedValue(result);
  jest.spyOn(ImagePicker, 'launchImageLibraryAsync').mockClear().mockResolvedValue(result);

  const saveAsync = async () => ({ uri: resultFile.uri, base64: PICKED_JPEG_BASE64 });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 4000, height: 3000, saveAsync }),
  };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context as never);
  return { context, temporaryFiles: [sourceFile, resultFile] };
}
