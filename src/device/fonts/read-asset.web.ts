import { Asset } from 'expo-asset';

export async function readAsset(moduleId: number): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(moduleId);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
