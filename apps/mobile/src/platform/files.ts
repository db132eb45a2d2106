import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface NamedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** null when the user chooses none. */
export async function pickFile(): Promise<NamedFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return { name: asset.name, bytes: await copy.bytes().finally(() => copy.delete()) };
}

export async function saveFile({ name, bytes }: NamedFile, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
