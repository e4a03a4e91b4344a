// A spreadsheet reads a cell that starts with one of these characters as a formula or an error
// value. Leading apostrophes are part of the pattern, so that escaping is reversible.
const FORMULA_START = /^'*[=+\-@#\t\r]/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
