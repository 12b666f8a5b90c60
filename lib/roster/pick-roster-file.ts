import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { requireRosterSize } from '@/domain/roster/roster-file';

export interface RosterFile {
  name: string;
  bytes: Uint8Array;
}

/** Resolves to null when the admin cancels. Rejects with `RosterFileError` for a file that is too large. */
export async function pickRosterFile(): Promise<RosterFile | null> {
  // No type filter: Android providers report CSV under many MIME types, and the content is checked anyway.
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;

  const file = new File(asset.uri);
  try {
    requireRosterSize(file.size);
    return { name: asset.name, bytes: await file.bytes() };
  } finally {
    // The picker's copy may hold salaries or passwords.
    file.delete();
  }
}
