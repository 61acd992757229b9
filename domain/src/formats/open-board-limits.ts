export const OPEN_BOARD_LIMITS = {
  fileMegabytes: 100,
  unpackedMegabytes: 200,
  entryCount: 30_000,
  boardCount: 1000,
  cardCount: 10_000,
};

export type OpenBoardErrorCode = 'unreadable' | 'invalidJson' | 'tooLarge' | 'tooManyCards';

export class OpenBoardError extends Error {
  override name = 'OpenBoardError';
  readonly code: OpenBoardErrorCode;

  constructor(code: OpenBoardErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
