/** An in-memory expo-file-system whose document directory can move, as in an iOS app update. */
export const fileContents = new Map<string, Uint8Array>();

export const Paths = { document: 'file:///container-1/documents', cache: 'file:///cache' };

export function moveDocumentDirectory() {
  const previousUri = Paths.document;
  Paths.document = `${previousUri}-moved`;
  for (const [uri, bytes] of [...fileContents]) {
    fileContents.delete(uri);
    fileContents.set(uri.replace(previousUri, Paths.document), bytes);
  }
}

export class Directory {
  uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  private listUris() {
    return [...fileContents.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    for (const uri of this.listUris()) fileContents.delete(uri);
  }
}

export class File extends Directory {
  get size() {
    return fileContents.get(this.uri)?.length ?? 0;
  }

  get contentUri() {
    return this.uri.replace('file:', 'content:');
  }

  create() {
    this.write('');
  }

  write(content: string | Uint8Array) {
    fileContents.set(this.uri, typeof content === 'string' ? Buffer.from(content) : content);
  }

  async bytes() {
    if (!this.exists) throw new Error(`No file at uri ${this.uri}`);
    return fileContents.get(this.uri);
  }
}
