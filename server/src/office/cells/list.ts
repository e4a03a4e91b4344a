// A backslash escapes only a semicolon or another backslash.
const LIST_ITEM = /(?:\\[;\\]|[^;\n])+/g;

/** Splits at semicolons and line breaks, and drops empty items. */
export function parseList(text: string): string[] {
  return (text.match(LIST_ITEM) ?? [])
    .map((item) => item.replace(/\\([;\\])/g, '$1').trim())
    .filter(Boolean);
}

export function formatList(items: string[]): string {
  return items.map((item) => item.replace(/[;\\]/g, '\\$&')).join('; ');
}
