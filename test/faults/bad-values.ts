import fc from 'fast-check';

const createWideText = (length: number) =>
  String.fromCodePoint(...fc.sample(fc.integer({ min: 0x4e00, max: 0x9fff }), length));

export const BAD_VALUES: unknown[] = [
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    'a\r\nb',
    '%',
    '%%__',
    '\\',
    `'"; --`,
    '<b>',
    '{a,"}',
    '\u0301\u0301',
  ],
  ...['__proto__', 'constructor', 'NaN,NaN', '1e309', '99999999999999999999'],
  ...['0000-01-01', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...[0, -1, 1.5, 100_000, 1e308, 5e-324, true, null, {}, [], ['aa', 'bb']],
  // Within the usual length limits in characters, and several times longer in bytes or when folded.
  ...[createWideText(100), createWideText(200), '\ufdfa'.repeat(200), 'a'.repeat(6000)],
  ...fc.sample(fc.string({ unit: 'binary', minLength: 2 }), 3),
];

export const BROKEN_BODIES = [
  ['application/json', ''],
  ['application/json', '{"id": '],
  ['application/json', 'null'],
  ['application/json', '{"__proto__": {"canFile": true}}'],
  ['application/json', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ['application/json', new Uint8Array([0x22, 0xff, 0xfe, 0x22])],
  ['application/x-www-form-urlencoded', 'id=%E0%A4%A&id=%00'],
  ['text/plain', 'text'],
  ['invalid', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', ''],
  ['multipart/form-data; boundary=b', '--b\r\nInvalid header\r\n\r\ntext\r\n--b--\r\n'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="body"\r\n\r\ntruncated',
  ],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="attachments"; filename="a.pdf"\r\n\r\n%PDF-',
  ],
] as const;

/** Returns the key path of every value nested in `value`. */
export function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value instanceof File) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

export function setField(target: object, path: string[], value: unknown) {
  const parent = path.slice(0, -1).reduce((object, key) => object[key], target);
  parent[path.at(-1)] = value;
}
