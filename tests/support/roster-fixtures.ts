import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import type { ExistingPerson, IdentityOptions } from '@/domain/roster/check-identities';
import type { ColumnMapping } from '@/domain/roster/column-mapping';
import { readRosterEntries, resolveRoster } from '@/domain/roster/parse-roster';
import { readRosterTable } from '@/domain/roster/read-roster-table';

interface ParseOptions extends IdentityOptions {
  mapping?: ColumnMapping;
  members?: readonly ExistingPerson[];
}

/** Runs the import's parsing steps in one batch, with no question answered. */
export function parseRoster(text: string, { mapping, members = [], ...options }: ParseOptions = {}) {
  const table = readRosterTable(text);
  return resolveRoster(readRosterEntries(table, mapping ?? table.suggestedMapping), members, options);
}

export function readRosterFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../fixtures/rosters', fileName));
}

/** Returns an .xlsx file with one worksheet for each `<sheetData>` content, named "Sheet 1" and so on. */
export function createWorkbookFromXml(...sheetXmls: string[]): Uint8Array {
  const numbers = sheetXmls.map((_, index) => index + 1);
  const sheets = numbers.map(
    (number) => `<sheet name="Sheet ${number}" sheetId="${number}" r:id="rId${number}"/>`,
  );
  const relationships = numbers.map(
    (number) =>
      `<Relationship Id="rId${number}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet" Target="worksheets/sheet${number}.xml"/>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(`<workbook><sheets>${sheets.join('')}</sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relationships.join('')}</Relationships>`),
    ...Object.fromEntries(
      sheetXmls.map((xml, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        strToU8(`<worksheet><sheetData>${xml}</sheetData></worksheet>`),
      ]),
    ),
  });
}

export function formatCellXml(reference: string, text: string): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${reference}" t="inlineStr"><is><t>${escapedText}</t></is></c>`;
}

function formatRowXml(cells: readonly string[], rowIndex: number): string {
  const cellXmls = cells.map((cell, index) =>
    formatCellXml(`${String.fromCharCode(65 + index)}${rowIndex + 1}`, cell),
  );
  return `<row r="${rowIndex + 1}">${cellXmls.join('')}</row>`;
}

/** Returns an .xlsx file with one worksheet for each CSV text, of up to 26 columns. */
export function createWorkbook(...csvTexts: string[]): Uint8Array {
  return createWorkbookFromXml(
    ...csvTexts.map((text) => Papa.parse<string[]>(text).data.map(formatRowXml).join('')),
  );
}
