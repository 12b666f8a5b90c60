import { createConsoleCrashReporter } from '@/dev/stand-ins/console-crash-reporter';
import { deleteTemporaryFiles } from '@/lib/files/delete-temporary-files';
import { requestPhotoPermission } from '@/lib/profile/photo-permission';
import { pickPhoto } from '@/lib/profile/pick-photo';
import { mockImagePicker } from '@/tests/support/image-picker';

const services = {
  requestPhotoPermission,
  deleteTemporaryFiles,
  crashReporter: createConsoleCrashReporter(),
};

it('crops the centre square and resizes it to 512 px', async () => {
  const { context } = mockImagePicker('picked');

  await pickPhoto(services, 'camera');

  expect(context.crop).toHaveBeenCalledWith({ originX: 500, originY: 0, width: 3000, height: 3000 });
  expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
});

it('deletes the temporary copies', async () => {
  const { temporaryFiles } = mockImagePicker('picked');

  await pickPhoto(services, 'library');

  expect(temporaryFiles.map((file) => file.exists)).toEqual([false, false]);
});

it('deletes the picker’s copy of a photo that cannot be decoded', async () => {
  const { context, temporaryFiles } = mockImagePicker('picked');
  context.renderAsync = () => Promise.reject(new Error('Unsupported format'));

  await expect(pickPhoto(services, 'library')).rejects.toThrow('Unsupported format');

  expect(temporaryFiles[0].exists).toBe(false);
});

it.each(['cancelled', 'denied'] as const)('returns no photo when the gallery is %s', async (status) => {
  mockImagePicker(status);

  expect(await pickPhoto(services, 'library')).toEqual({ status });
});
