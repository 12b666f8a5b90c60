import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface SharedFile {
  /** Includes the extension, from which iOS derives the file's type. */
  fileName: string;
  mimeType: string;
  contents: string;
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export function removeSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

/** Opens the system share sheet with a temporary file, and resolves when the sheet has closed. */
export async function shareFile({ fileName, mimeType, contents }: SharedFile): Promise<void> {
  removeSharedFiles();
  const file = new File(getShareDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(contents);
  try {
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  } finally {
    // An Android receiver may read the file after the sheet closes, so it stays until the next removal.
    if (Platform.OS !== 'android') removeSharedFiles();
  }
}
