const DEFAULT_FILE_NAME = 'attachment';

// Path separators, control characters, and the bidirectional controls that disguise an extension.
const UNSAFE_CHARACTERS = /[/\\\p{Control}\p{Surrogate}\p{Bidi_Control}]/gu;

/** For every other attachment type, the MIME subtype is the extension. */
const EXTENSIONS: Record<string, string[]> = {
  'image/jpeg': ['jpg', 'jpeg'],
  'image/tiff': ['tif', 'tiff'],
  'image/heif': ['heif', 'heic'],
};

function decodePercentEscapes(fileName: string): string {
  try {
    return decodeURIComponent(fileName);
  } catch {
    // A literal percent sign, as in "100%.pdf": the client did not encode the name.
    return fileName;
  }
}

/** React Native's FormData percent-encodes a file name; other clients send it as UTF-8. */
export function parseFileName(fileName: string): string {
  return decodePercentEscapes(fileName).replace(UNSAFE_CHARACTERS, '_').trim() || DEFAULT_FILE_NAME;
}

/** A file that starts like a PDF but is named "run.bat" must not be saved as a program. */
export function getDownloadName(name: string, mimeType: string): string {
  const extensions = EXTENSIONS[mimeType] ?? [mimeType.split('/')[1]];
  const hasExtension = extensions.some((extension) => name.toLowerCase().endsWith(`.${extension}`));
  return hasExtension ? name : `${name}.${extensions[0]}`;
}
