export type FileBytes = Uint8Array<ArrayBuffer>;

export interface FileSummary {
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** A file that the user chose. Its `uri` is temporary. */
export interface PickedFile extends FileSummary {
  uri: string;
}

/** `localPath` is relative, because iOS moves the document directory in an app update. */
export interface StoredFile extends FileSummary {
  localPath: string;
}

/** A file for another app. `name` may be user text; it is sanitised on export. */
export interface ExportedFile {
  name: string;
  mimeType: string;
  content: string | FileBytes;
}
