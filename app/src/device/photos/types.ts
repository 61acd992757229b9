export type PhotoSource = 'camera' | 'library';
export type PhotoErrorCode = 'cameraDenied' | 'tooLarge' | 'notAnImage';

export class PhotoError extends Error {
  override name = 'PhotoError';
  readonly code: PhotoErrorCode;
  readonly fileName: string | null;

  constructor(code: PhotoErrorCode, fileName: string | null = null) {
    super(`Photo failed with code ${code}`);
    this.code = code;
    this.fileName = fileName;
  }
}

/**
 * Each photo is returned as a JPEG or PNG data URI written from its pixels: upright, at most
 * `maxEdge` pixels long, and with no metadata. A refusal is a `PhotoError`.
 */
export interface Photos {
  /** Null if the user cancels. Browsers need the call to come straight from a press. */
  pickPhoto: (source: PhotoSource, maxEdge: number) => Promise<string | null>;
  /** The photo picked while Android had closed the app to free memory, if any. */
  recoverPhoto: (maxEdge: number) => Promise<string | null>;
  reencodeImage: (dataUri: string, maxEdge: number) => Promise<string>;
}
