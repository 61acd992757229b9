export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export class FileTooLargeError extends Error {
  override name = 'FileTooLargeError';
  readonly fileName: string;
  readonly maxBytes: number;

  constructor(fileName: string, maxBytes: number) {
    super(`File size exceeds maxBytes ${maxBytes}`);
    this.fileName = fileName;
    this.maxBytes = maxBytes;
  }
}

export interface Files {
  /** Null if the user cancels. Rejects with `FileTooLargeError` before it reads a larger file. */
  pickFile: (options: { maxBytes: number }) => Promise<NamedFile | null>;
  /** A picture or font that ships with the app. Its import is a number on phones, a URL on the web. */
  readAsset: (asset: number | string) => Promise<Uint8Array>;
  /** Opens the system's share sheet; on the web, downloads the file. */
  shareFile: (file: NamedFile & { mimeType: string }) => Promise<void>;
}
