import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A readable file for an asset that ships with the app. */
export async function loadAssetFile(assetModule: number | string): Promise<File> {
  const asset = Asset.fromModule(assetModule);
  // In an Android release an image is a resource name that counts as downloaded. An asset made
  // from that name is copied to a file.
  const source = asset.uri.includes(':') ? asset : Asset.fromURI(asset.uri);
  const { localUri } = await source.downloadAsync();
  if (!localUri) throw new Error(`Asset ${asset.name} has no localUri`);
  return new File(localUri);
}
