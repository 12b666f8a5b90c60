import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// In points. iOS takes its margins from here, and Android from the page's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 50, right: 50, bottom: 50, left: 50 } };

export interface SharedFile {
  /** Includes the extension, from which iOS derives the file's type. */
  fileName: string;
  mimeType: string;
  contents: string;
}

export interface SharedPdf {
  fileName: string;
  html: string;
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export function removeSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

async function shareTemporaryFile(
  fileName: string,
  mimeType: string,
  writeFile: (file: File) => Promise<void> | void,
): Promise<void> {
  removeSharedFiles();
  getShareDirectory().create({ intermediates: true });
  const file = new File(getShareDirectory(), fileName);
  try {
    await writeFile(file);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  } catch (error) {
    removeSharedFiles();
    throw error;
  }
  // An Android receiver may read the file after the sheet closes, so it stays until the next share or launch.
  if (Platform.OS !== 'android') removeSharedFiles();
}

/** Opens the system share sheet with a temporary file, and resolves when the sheet has closed. */
export function shareFile({ fileName, mimeType, contents }: SharedFile): Promise<void> {
  return shareTemporaryFile(fileName, mimeType, (file) => {
    file.create();
    file.write(contents);
  });
}

/** Prints `html` with the system's web view, and shares the result as `shareFile` does. */
export function sharePdf({ fileName, html }: SharedPdf): Promise<void> {
  return shareTemporaryFile(fileName, 'application/pdf', async (file) => {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    await new File(uri).move(file);
  });
}
