import Papa from 'papaparse';

// Excel reads a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^([\t\r]|\s*[=+\-@＝＋－＠])/;

/** A text cell that a spreadsheet would evaluate is prefixed with an apostrophe. */
export function formatCsv(rows: unknown[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
