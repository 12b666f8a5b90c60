import { strFromU8, Unzip, UnzipInflate, zipSync } from 'fflate';

import { checkSharedStringsXml, checkWorksheetXml } from './check-workbook-xml';
import { FILE_MESSAGES, MAX_UNPACKED_BYTE_COUNT, RosterFileError, type Steps } from './roster-file';

// Deflate expands by at most 1,032 to 1, so one step unpacks at most about 4 MB.
const CHUNK_BYTE_COUNT = 4096;
const DATA_PART_PATTERN = /^xl\/(_rels\/|worksheets\/)?[^/]+\.(xml|rels)$/;

function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function requireUnpackedSize(byteCount: number): void {
  if (byteCount > MAX_UNPACKED_BYTE_COUNT) throw new RosterFileError(FILE_MESSAGES.workbookTooLarge);
}

/** Also counts the bytes as they are unpacked, because the sizes that an archive declares may be absent or wrong. */
function* unpackDataParts(bytes: Uint8Array): Steps<Record<string, Uint8Array>> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let unpackedByteCount = 0;
  const unzip = new Unzip((file) => {
    if (!DATA_PART_PATTERN.test(file.name)) return;
    requireUnpackedSize(unpackedByteCount + (file.originalSize ?? 0));
    const chunks: Uint8Array[] = [];
    chunksByPath.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedByteCount += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const end = offset + CHUNK_BYTE_COUNT;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    requireUnpackedSize(unpackedByteCount);
    yield;
  }
  return Object.fromEntries([...chunksByPath].map(([path, chunks]) => [path, joinChunks(chunks)]));
}

/**
 * Checks a workbook against the limits, and returns it as an uncompressed archive. read-excel-file has no
 * limits of its own, and inflates a part above 512 KB in a Web Worker, which Hermes lacks.
 */
export function* repackWorkbook(bytes: Uint8Array): Steps<Uint8Array> {
  const parts = yield* unpackDataParts(bytes);
  for (const [path, part] of Object.entries(parts)) {
    if (/sheet/i.test(path)) yield* checkWorksheetXml(strFromU8(part));
    if (/sharedStrings/i.test(path)) checkSharedStringsXml(strFromU8(part));
    yield;
  }
  return zipSync(parts, { level: 0 });
}
