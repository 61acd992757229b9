export interface DeviceClipboard {
  /** Rejects if the system refuses the write. */
  copyText: (text: string) => Promise<void>;
}
