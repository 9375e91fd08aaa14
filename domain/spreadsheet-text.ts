/**
 * Text that a spreadsheet would run as a formula, and that is therefore written after an apostrophe. A plain
 * negative number is no formula. Text that only looks guarded is guarded too, so that reading it back is exact.
 */
export const FORMULA = /^(?!-\d+(?:\.\d+)?$)(?:[\t\r]|'*\s*[=+\-@])/;

export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;

/** Spreadsheets drop leading zeros and round long numbers, unless an apostrophe comes first. */
export const guardedCode = (code: string): string =>
  /^(?:0\d+|\d{12,}|\d+\.0|\d+(?:[.,]\d+)?e\+?\d+|'+\d.*)$/is.test(code) ? `'${code}` : code;

/** Also reads `="0012"`, which other programs write for the same reason, and `12.0`, which was once a number. */
export const withoutCodeGuard = (cell: string): string =>
  cell.replace(/^'(?='*\d)|^="(\d+)"$|^(\d+)\.0$/, '$1$2');
