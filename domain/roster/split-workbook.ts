import { strToU8, zipSync } from 'fflate';

import type { UnpackedWorkbook } from './unpack-workbook';

/** About a thousand cells. */
const MIN_SECTION_LENGTH = 32_000;

// XML escapes "<" in text, so these match only markup. Any tag may have a namespace prefix.
const SHEET_DATA_START_PATTERN = /<((?:\w+:)?sheetData)\s*>/;
const ROW_NUMBER_PATTERN = /(<(?:\w+:)?(?:row|c)\s(?:[^>]*\s)?r=["'][A-Z]*)(\d+)/;
const SHARED_STRING_CELL_PATTERN = /<(?:\w+:)?c\s[^>]*\bt=["']s["'](?:[^>]*[^/>])?>[^]*?<\/(?:\w+:)?c>/g;
const CELL_VALUE_PATTERN = /(<(?:\w+:)?v>)\s*(\d+)/;

/** A workbook of its own, which holds consecutive rows of one worksheet. */
export interface WorkbookSection {
  bytes: Uint8Array;
  /** The number of the worksheet's rows before the section's first. */
  rowOffset: number;
}

function formatWorksheet(rowsXml: string): Uint8Array {
  return strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
}

function* splitRows(worksheetXml: string, sectionLength: number): Generator<string> {
  const start = SHEET_DATA_START_PATTERN.exec(worksheetXml);
  if (!start) return;

  const endOffset = worksheetXml.lastIndexOf(`</${start[1]}`);
  const rowPattern = /<(?:\w+:)?row[\s/>]/g;
  for (let offset = start.index + start[0].length; offset < endOffset;) {
    rowPattern.lastIndex = offset + sectionLength;
    const nextOffset = Math.min(rowPattern.exec(worksheetXml)?.index ?? endOffset, endOffset);
    yield worksheetXml.slice(offset, nextOffset);
    offset = nextOffset;
  }
}

/** Returns the shared strings that `rowsXml` uses, and `rowsXml` with their indexes in that shorter table. */
function extractSharedStrings(rowsXml: string, sharedStrings: readonly string[]): [string, string] {
  const indexBySourceIndex = new Map<number, number>();
  function replaceIndex(_value: string, startTag: string, digits: string): string {
    const index = indexBySourceIndex.get(Number(digits)) ?? indexBySourceIndex.size;
    indexBySourceIndex.set(Number(digits), index);
    return startTag + index;
  }

  const reindexedXml = rowsXml.replace(SHARED_STRING_CELL_PATTERN, (cellXml) =>
    cellXml.replace(CELL_VALUE_PATTERN, replaceIndex),
  );
  const items = [...indexBySourceIndex.keys()].map((sourceIndex) => {
    const item = sharedStrings[sourceIndex];
    if (item === undefined) throw new Error(`The workbook has no shared string at index ${sourceIndex}`);
    return item;
  });
  return [`<sst>${items.join('')}</sst>`, reindexedXml];
}

/**
 * read-excel-file parses a workbook in one blocking call, so it is given short ones. They are uncompressed,
 * because it inflates a large part in a Web Worker, which Hermes lacks.
 */
export function* splitWorkbook(workbook: UnpackedWorkbook): Generator<WorkbookSection> {
  const { worksheetXmlByPath, sharedStrings, sharedStringsPath, otherParts } = workbook;
  const parts = { ...otherParts };
  for (const path of worksheetXmlByPath.keys()) parts[path] = formatWorksheet('');
  // Every section repeats these parts, so this length keeps the total work in proportion to the file.
  const repeatedLength = Object.values(parts).reduce((length, part) => length + part.length, 0);

  for (const [path, worksheetXml] of worksheetXmlByPath) {
    for (const rowsXml of splitRows(worksheetXml, Math.max(MIN_SECTION_LENGTH, repeatedLength))) {
      const rowOffset = Number(ROW_NUMBER_PATTERN.exec(rowsXml)?.[2] ?? 1) - 1;
      const renumberedXml = rowsXml.replace(
        new RegExp(ROW_NUMBER_PATTERN, 'g'),
        (_reference, prefix: string, digits: string) => prefix + (Number(digits) - rowOffset),
      );
      const [stringsXml, sectionXml] = extractSharedStrings(renumberedXml, sharedStrings);

      const sectionParts = { ...parts, [path]: formatWorksheet(sectionXml) };
      if (sharedStringsPath) sectionParts[sharedStringsPath] = strToU8(stringsXml);
      yield { bytes: zipSync(sectionParts, { level: 0 }), rowOffset };
    }
  }
}
