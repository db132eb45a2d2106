import { decode } from 'iconv-lite';
import { detect } from 'jschardet';

const lostLetters = (text: string): number => text.length - text.replaceAll('\ufffd', '').length;

/** A file's text, or null if it is not text. */
export function decodeText(bytes: Uint8Array): string | null {
  const { encoding } = detect(bytes);
  if (!encoding) return null;
  if (encoding === 'UTF-16' && bytes[0] === 0xfe) return decode(bytes, 'utf-16be');
  if (encoding.startsWith('UTF')) return decode(bytes, encoding.replace(/-SIG$/, ''));
  // From a few Korean names the detector may well guess Russian, and guardians would be sent that.
  const [korean, unicode] = [decode(bytes, 'cp949'), decode(bytes, 'utf-8')];
  return lostLetters(korean) < lostLetters(unicode) ? korean : unicode;
}
