import { getDocumentAsync } from 'expo-document-picker';

import type { SharedFile, SharedPdf } from '@/lib/files/share-file';
import type { RosterFile } from '@/lib/roster/pick-roster-file';

export async function downloadFile({ fileName, mimeType, contents }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** A browser saves a PDF from its print dialog. */
export async function printPage({ html }: SharedPdf): Promise<void> {
  const page = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  page?.addEventListener('load', () => page.print());
}

export async function pickBrowserRosterFile(): Promise<RosterFile | null> {
  const file = (await getDocumentAsync()).assets?.[0]?.file;
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
}
