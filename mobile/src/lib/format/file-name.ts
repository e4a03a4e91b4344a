// 50 characters of up to 4 bytes each stay below the usual limit of 255 bytes.
const MAX_STEM_LENGTH = 50;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}&+,.()_-]+/gu;

/** Returns a name that is safe as a path segment and inside a file URI, with its extension kept. */
export function sanitiseFileName(fileName: string): string {
  const extension = /\.[a-z0-9]{1,5}$/i.exec(fileName)?.[0] ?? '';
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(UNSAFE_CHARACTERS, ' ');
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join('');
  return (shortStem.replace(/^[. ]+|[. ]+$/g, '') || 'Chamberline') + extension;
}
