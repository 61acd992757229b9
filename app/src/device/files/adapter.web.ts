import { getDocumentAsync } from 'expo-document-picker';
import { FileTooLargeError, type Files } from './types';

/** Some browsers start reading the URL only after the click handler returns. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export const files: Files = {
  async pickFile({ maxBytes }) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    if (file.size > maxBytes) throw new FileTooLargeError(file.name, maxBytes);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async readAsset(assetUrl) {
    const response = await fetch(String(assetUrl));
    if (!response.ok) throw new Error(`Asset ${assetUrl} returned status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },

  shareFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }),
    );
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
    return Promise.resolve();
  },
};
