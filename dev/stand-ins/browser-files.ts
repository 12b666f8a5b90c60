import { getDocumentAsync } from 'expo-document-picker';

import type { SharedFile } from '@/lib/files/share-file';
import type { RosterFile } from '@/lib/roster/pick-roster-file';

export async function downloadFile({ fileName, mimeType, contents }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = fileName;
  link.click();
}

export async function pickBrowserRosterFile(): Promise<RosterFile | null> {
  const file = (await getDocumentAsync()).assets?.[0]?.file;
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}
