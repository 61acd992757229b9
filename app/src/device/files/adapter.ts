import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { loadAssetFile } from './asset-file';
import { FileTooLargeError, type Files } from './types';

export const files: Files = {
  async pickFile({ maxBytes }) {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maxBytes) throw new FileTooLargeError(asset.name, maxBytes);
      return { name: asset.name, bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },

  readAsset: async (asset) => (await loadAssetFile(asset)).bytes(),

  async shareFile({ name, mimeType, bytes }) {
    // On Android the receiving app can read the file after the sheet closes, so each shared file
    // is removed by the next share.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
