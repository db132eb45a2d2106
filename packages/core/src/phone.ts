const MOBILE = /^(?:10\d{8}|1[16-9]\d{7,8})$/;
const SEPARATORS = /[\s().\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** A Korean mobile number, typed in any usual way, in E.164; null if it is not one. */
export function parseMobile(typed: string): string | null {
  const national = typed
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(/^(?:\+82|0082|82)?0?/, '');
  return MOBILE.test(national) ? `+82${national}` : null;
}

/** `+821000001234` as Korean networks dial it: `01000001234`. */
export const nationalDigits = (e164: string): string => e164.replace(/^\+82/, '0');

/** `+821000001234` as people write it: `010-0000-1234`. */
export const formatMobile = (e164: string): string =>
  nationalDigits(e164).replace(/^(\d{3})(\d{3,4})(\d{4})$/, '$1-$2-$3');

// Seoul's code has two digits, a 050 number's four, and a 1588 number has none.
const ANY_KOREAN = /^(?:(02|050\d|0[1-8]\d)(\d{3,4})|(1[568]\d\d))(\d{4})$/;

/** Any Korean number with its usual hyphens. What is not one stays as it was typed. */
export function formatPhone(typed: string): string {
  const digits = typed.replace(SEPARATORS, '').replace(/^\+820?/, '0');
  return ANY_KOREAN.exec(digits)?.slice(1).filter(Boolean).join('-') ?? typed;
}
