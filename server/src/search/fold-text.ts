import anyAscii from 'any-ascii';

/** Lower-case ASCII with every accent dropped: "Müller" gives "muller", "Weiß" gives "weiss". */
export function foldText(text: string): string {
  return anyAscii(text.normalize('NFC')).toLowerCase();
}

/** The distinct folded spellings of `text`: "Müller" gives "muller" and "mueller". */
export function foldSpellings(text: string): string[] {
  const withDigraphs = text.normalize('NFC').replace(/[äöü]/gi, '$&e');
  return [...new Set([foldText(text), foldText(withDigraphs)])];
}
