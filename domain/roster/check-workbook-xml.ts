import type { Steps } from '@/domain/scheduling/steps';

import {
  FILE_MESSAGES,
  MAX_CELL_LENGTH,
  MAX_COLUMN_COUNT,
  MAX_LINE_COUNT,
  MAX_RECORD_COUNT,
  MAX_ROW_LENGTH,
  RosterFileError,
} from './roster-file';

/** Allows for markup and escapes. `requireRecordSize` makes the exact check after parsing. */
const XML_EXPANSION_FACTOR = 10;
const MAX_SPREADSHEET_ROW_NUMBER = 1_048_576;
const REFERENCE_PATTERN = /<(?:\w+:)?(?:row|c)\s(?:[^<>]*\s)?r=["']([A-Z]*)(\d+)/y;

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Returns the column letters and the row number of the last row or cell that starts before `endIndex`. */
function findLastReference(xml: string, endIndex: number): { letters: string; rowNumber: number } {
  let tagIndex = xml.lastIndexOf('<', endIndex);
  while (tagIndex !== -1) {
    // XML escapes "<" in text, so a match is always markup.
    REFERENCE_PATTERN.lastIndex = tagIndex;
    const [, letters = '', digits] = REFERENCE_PATTERN.exec(xml) ?? [];
    if (digits) return { letters, rowNumber: Number(digits) };
    tagIndex = tagIndex === 0 ? -1 : xml.lastIndexOf('<', tagIndex - 1);
  }
  return { letters: '', rowNumber: 0 };
}

/** The reader fills a grid up to the last cell with a value, so one distant cell would exhaust memory. */
export function* checkWorksheetXml(xml: string): Steps<void> {
  let recordCount = 0;
  // The end tag may have a namespace prefix. A regular expression over the whole text takes seconds on Hermes.
  for (const rowXml of xml.split('row>')) {
    yield;
    if (findLastReference(rowXml, rowXml.length).rowNumber > MAX_SPREADSHEET_ROW_NUMBER) {
      throw new RosterFileError(FILE_MESSAGES.tooManyLines);
    }
    // A cell's value is in a <v> or an <is> element. Spreadsheets write other cells for their formatting alone.
    const lastValueIndex = Math.max(rowXml.lastIndexOf('v>'), rowXml.lastIndexOf('is>'));
    if (lastValueIndex === -1) continue;

    const { letters, rowNumber } = findLastReference(rowXml, lastValueIndex);
    recordCount += 1;
    if (recordCount > MAX_RECORD_COUNT) throw new RosterFileError(FILE_MESSAGES.tooManyRows);
    if (rowNumber > MAX_LINE_COUNT) throw new RosterFileError(FILE_MESSAGES.tooManyLines);
    if (getColumnNumber(letters) > MAX_COLUMN_COUNT) throw new RosterFileError(FILE_MESSAGES.tooManyColumns);
    if (lastValueIndex > MAX_ROW_LENGTH * XML_EXPANSION_FACTOR)
      throw new RosterFileError(FILE_MESSAGES.rowTooLong);
  }
}

/** Returns the XML of each item. */
export function* splitSharedStrings(xml: string): Steps<string[]> {
  const itemStartPattern = /<(?:\w+:)?si[\s/>]/g;
  const items: string[] = [];
  let start = itemStartPattern.exec(xml);
  while (start) {
    const nextStart = itemStartPattern.exec(xml);
    const itemXml = xml.slice(start.index, nextStart?.index ?? xml.lastIndexOf('</'));
    if (itemXml.length > MAX_CELL_LENGTH * XML_EXPANSION_FACTOR)
      throw new RosterFileError(FILE_MESSAGES.cellTooLong);
    items.push(itemXml);
    start = nextStart;
    yield;
  }
  return items;
}
