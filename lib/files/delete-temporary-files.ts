import { File } from 'expo-file-system';

export async function deleteTemporaryFiles(uris: readonly string[]): Promise<void> {
  for (const uri of uris) new File(uri).delete();
}
