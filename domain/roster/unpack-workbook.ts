import { strFromU8, Unzip, UnzipInflate } from 'fflate';

import type { Steps } from '@/domain/scheduling/steps';

import { splitSharedStrings, checkWorksheetXml } from './check-workbook-xml';
import { FILE_MESSAGES, MAX_SHEET_COUNT, MAX_UNPACKED_BYTE_COUNT, RosterFileError } from './roster-file';

// Deflate expands by at most 1,032 to 1, so one step unpacks at most about 4 MB.
const CHUNK_BYTE_COUNT = 4096;
const DATA_PART_PATTERN = /^xl\/(_rels\/|worksheets\/)?[^/]+\.(xml|rels)$/;

export interface UnpackedWorkbook {
  worksheetXmlByPath: Map<string, string>;
  /** The XML of each item in the table of shared strings. */
  sharedStrings: string[];
  sharedStringsPath?: string;
  otherParts: Record<string, Uint8Array>;
}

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

/** Checks the workbook against the limits, because read-excel-file has none of its own. */
export function* unpackWorkbook(bytes: Uint8Array): Steps<UnpackedWorkbook> {
  const workbook: UnpackedWorkbook = { worksheetXmlByPath: new Map(), sharedStrings: [], otherParts: {} };
  for (const [path, part] of Object.entries(yield* unpackDataParts(bytes))) {
    if (/sheet/i.test(path)) {
      if (workbook.worksheetXmlByPath.size === MAX_SHEET_COUNT)
        throw new RosterFileError(FILE_MESSAGES.tooManySheets);
      const xml = strFromU8(part);
      yield* checkWorksheetXml(xml);
      workbook.worksheetXmlByPath.set(path, xml);
    } else if (/sharedStrings/i.test(path)) {
      workbook.sharedStringsPath = path;
      workbook.sharedStrings = yield* splitSharedStrings(strFromU8(part));
    } else {
      workbook.otherParts[path] = part;
    }
  }
  if (workbook.worksheetXmlByPath.size === 0) throw new RosterFileError(FILE_MESSAGES.unreadableWorkbook);
  return workbook;
}
