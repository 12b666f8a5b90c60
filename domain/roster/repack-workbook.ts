import { strFromU8, Unzip, UnzipInflate, zipSync } from 'fflate';

import {
  FILE_MESSAGES,
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_LINE_COUNT,
  MAX_RECORD_COUNT,
  MAX_UNPACKED_BYTE_COUNT,
  RosterFileError,
  type Steps,
} from './roster-file';

// Deflate expands by at most 1,032 to 1, so one step unpacks at most about 4 MB.
const CHUNK_BYTE_COUNT = 4096;
const DATA_PART_PATTERN = /^xl\/(_rels\/|worksheets\/)?[^/]+\.(xml|rels)$/;
const MAX_SPREADSHEET_ROW_NUMBER = 1_048_576;
// XML escapes a character in up to ten, so `requireRecordSize` makes the exact check later.
const LONG_TEXT_PATTERN = new RegExp(`<[^<]{${MAX_CELL_LENGTH * 10}}`);
// A row or a cell that may be past a limit: from row 10,000 or from column AA.
const DISTANT_REFERENCE_PATTERN = /\sr=["'](?=[A-Z]{2}|[A-Z]?\d{5})([A-Z]*)(\d+)["'][^<>]{0,500}>/g;
// From a row's first value to its end.
const FILLED_ROW_PATTERN = /[/:](?:v|is)>[^]*?(?:[/:]row>|$)/g;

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

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader fills a grid up to the last cell with a value, so one distant cell would exhaust memory. */
function requireGridSize(worksheetXml: string): void {
  if ((worksheetXml.match(FILLED_ROW_PATTERN) ?? []).length > MAX_RECORD_COUNT) {
    throw new RosterFileError(FILE_MESSAGES.tooManyRows);
  }
  for (const [tag, letters = '', rowNumber] of worksheetXml.matchAll(DISTANT_REFERENCE_PATTERN)) {
    // Spreadsheets write empty elements for formatting alone.
    const isEmpty = tag.endsWith('/>');
    if (Number(rowNumber) > (isEmpty ? MAX_SPREADSHEET_ROW_NUMBER : MAX_LINE_COUNT)) {
      throw new RosterFileError(FILE_MESSAGES.tooManyLines);
    }
    if (!isEmpty && getColumnNumber(letters) > MAX_COLUMN_COUNT) {
      throw new RosterFileError(FILE_MESSAGES.tooManyColumns);
    }
  }
}

/**
 * Checks a workbook against the limits, and returns it as an uncompressed archive. read-excel-file has no
 * limits of its own, and inflates a part above 512 KB in a Web Worker, which Hermes lacks.
 */
export function* repackWorkbook(bytes: Uint8Array): Steps<Uint8Array> {
  const parts = yield* unpackDataParts(bytes);
  for (const [path, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (LONG_TEXT_PATTERN.test(xml)) throw new RosterFileError(FILE_MESSAGES.cellTooLong);
    if (path.includes('sheet')) requireGridSize(xml);
    yield;
  }
  return zipSync(parts, { level: 0 });
}
