import { FileTooLargeError, type Files, type NamedFile } from '@steady/app/device/files/types';

const ASSET_TEXT = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1"/>';

export function createFakeFiles() {
  /** A test adds what the user will pick; with nothing here, the user cancels. */
  const filesToPick: NamedFile[] = [];
  const sharedFiles: NamedFile[] = [];
  const files: Files = {
    pickFile({ maxBytes }) {
      const file = filesToPick.shift() ?? null;
      if (file && file.bytes.length > maxBytes)
        return Promise.reject(new FileTooLargeError(file.name, maxBytes));
      return Promise.resolve(file);
    },
    readAsset: () => Promise.resolve(new TextEncoder().encode(ASSET_TEXT)),
    shareFile: (file) => Promise.resolve(void sharedFiles.push(file)),
  };
  return { ...files, filesToPick, sharedFiles };
}
