import { getDocumentAsync } from 'expo-document-picker';
import type * as Twin from './files';

export const pickFile: typeof Twin.pickFile = async () => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
};

export const saveFile: typeof Twin.saveFile = ({ name, bytes }, type) => {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
};

/** A browser's downloads belong to its user. */
export const discardSharedFiles: typeof Twin.discardSharedFiles = () => undefined;
