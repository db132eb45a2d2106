import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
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

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

export async function saveFile({ name, bytes }: NamedFile, mimeType: string): Promise<void> {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/** Not done as each is shared, because the other app may read it later. */
export function discardSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
