import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

export async function readAsset(moduleId: number): Promise<Uint8Array> {
  // In a release build this copies from the app's package and needs no connection.
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${name} has no localUri after downloadAsync`);
  return new File(localUri).bytes();
}
