import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createWorkbookFromXml } from './roster-fixtures';

/** The ways in which programs write the same worksheet. The defaults are Excel's. */
const DEFAULT_LAYOUT = {
  prefix: '',
  quote: '"',
  attributeSeparator: ' ',
  elementSeparator: '',
  usesSharedStrings: true,
  usesTextRuns: false,
  escapesGreaterThan: true,
  writesEmptyCells: false,
  /** The elements after `</sheetData>`. */
  trailingXml: '',
};

type WorkbookLayout = typeof DEFAULT_LAYOUT;

export const workbookLayoutArbitrary: fc.Arbitrary<WorkbookLayout> = fc.record({
  prefix: fc.constantFrom('', 'x:'),
  quote: fc.constantFrom('"', "'"),
  attributeSeparator: fc.constantFrom(' ', '\n', '\t'),
  elementSeparator: fc.constantFrom('', '\r\n  '),
  usesSharedStrings: fc.boolean(),
  usesTextRuns: fc.boolean(),
  escapesGreaterThan: fc.boolean(),
  writesEmptyCells: fc.boolean(),
  trailingXml: fc.constantFrom('', '<headerFooter><oddFooter>sheetData</oddFooter></headerFooter>'),
});

const SHARED_STRINGS_RELATIONSHIP =
  '<Relationship Id="strings" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/sharedStrings" Target="sharedStrings.xml"/>';

function getColumnLetters(index: number): string {
  return (
    (index < 26 ? '' : getColumnLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
  );
}

/** Returns an .xlsx file with one worksheet of `rows`. Its shared strings are in reverse order of use. */
export function createLaidOutWorkbook(rows: string[][], overrides: Partial<WorkbookLayout> = {}): Uint8Array {
  const layout = { ...DEFAULT_LAYOUT, ...overrides };
  const { prefix, quote, attributeSeparator, elementSeparator } = layout;
  const sharedTexts = [...new Set(rows.flat())].reverse();

  function formatElement(name: string, content: string | string[], attributes: Record<string, unknown> = {}) {
    const startTag = Object.entries(attributes).reduce(
      (tag, [attribute, value]) => `${tag}${attributeSeparator}${attribute}=${quote}${value}${quote}`,
      prefix + name,
    );
    const contentXml = Array.isArray(content) ? ['', ...content, ''].join(elementSeparator) : content;
    return content.length === 0 ? `<${startTag}/>` : `<${startTag}>${contentXml}</${prefix}${name}>`;
  }

  function formatTextElement(text: string) {
    const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return formatElement('t', layout.escapesGreaterThan ? escapedText.replaceAll('>', '&gt;') : escapedText);
  }

  function formatText(text: string) {
    if (!layout.usesTextRuns) return [formatTextElement(text)];
    return text.split(/(?=@)/).map((run) => formatElement('r', [formatTextElement(run)]));
  }

  function formatCell(text: string, r: string) {
    if (text === '') return layout.writesEmptyCells ? formatElement('c', '', { r }) : [];
    return layout.usesSharedStrings
      ? formatElement('c', [formatElement('v', String(sharedTexts.indexOf(text)))], { r, t: 's' })
      : formatElement('c', [formatElement('is', formatText(text))], { t: 'inlineStr', r });
  }

  const rowXmls = rows.map((cells, index) => {
    const cellXmls = cells.flatMap((text, column) =>
      formatCell(text, getColumnLetters(column) + (index + 1)),
    );
    return cellXmls.length > 0 ? formatElement('row', cellXmls, { r: index + 1 }) : '';
  });
  const itemXmls = sharedTexts.map((text) => formatElement('si', formatText(text)));
  const parts = unzipSync(createWorkbookFromXml(''));
  const relationshipsXml = strFromU8(parts['xl/_rels/workbook.xml.rels'] ?? new Uint8Array());
  return zipSync({
    ...parts,
    'xl/worksheets/sheet1.xml': strToU8(
      formatElement('worksheet', [formatElement('sheetData', rowXmls), layout.trailingXml]),
    ),
    'xl/sharedStrings.xml': strToU8(formatElement('sst', itemXmls)),
    'xl/_rels/workbook.xml.rels': strToU8(
      relationshipsXml.replace('</Relationships>', `${SHARED_STRINGS_RELATIONSHIP}$&`),
    ),
  });
}
