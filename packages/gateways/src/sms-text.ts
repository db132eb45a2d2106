import { disassemble } from 'es-hangul';
import iconv from 'iconv-lite';

const SMS_BYTES = 90;

const LOOKALIKES: Record<string, string> = { đ: 'd', Đ: 'D', '₩': '￦', '®': '(R)', '€': 'EUR' };
/** Only newer editions of EUC-KR have these. */
const LATER_ADDITIONS = '®€㉾';

/** Texts travel in EUC-KR. The codec accepts more than that, so the bytes themselves are checked. */
function travels(character: string): boolean {
  if (character < '\x80') return true;
  if (LATER_ADDITIONS.includes(character)) return false;
  const bytes = iconv.encode(character, 'euc-kr');
  return bytes.length === 2 && bytes.every((byte) => byte >= 0xa1 && byte <= 0xfe);
}

/** As Koreans have always written the missing syllables: 똠 as 또ㅁ, and 믜 as ㅁㅢ. */
function spellOut(syllable: string): string {
  const open = syllable.normalize('NFD').slice(0, 2).normalize('NFC');
  const letters = disassemble(syllable);
  return travels(open) ? open + letters.slice(disassemble(open).length) : letters;
}

function substitute(character: string): string {
  if (travels(character)) return character;
  if (/[가-힣]/.test(character)) return spellOut(character);
  if (/\p{Dash}/u.test(character)) return '-';
  const plain = LOOKALIKES[character] ?? character.normalize('NFKD').replace(/[\p{M}\p{Cf}]/gu, '');
  return Array.from(plain).every(travels) ? plain : '?';
}

/** The nearest readable text that an SMS can carry. */
export const toSmsText = (text: string): string =>
  text.normalize('NFC').replace(/\P{ASCII}/gu, substitute);

/** Whether the result of `toSmsText` is one SMS. A longer one must go as an LMS, or it is cut off. */
export const fitsOneSms = (text: string): boolean =>
  iconv.encode(text, 'euc-kr').length <= SMS_BYTES;
