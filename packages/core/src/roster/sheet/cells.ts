import { MUTABLE_TYPES, type MutableType } from '../../runs/taps.ts';
import { parseMobile } from '../../phone.ts';
import type * as z from '../../shaken/zod.ts';
import { Fault } from '../problems.ts';
import { parseWeekdays } from '../../timetable/weekdays.ts';

/** Spacing and case do not make another child, route or stop. */
export const keyOf = (text: string): string => text.replace(/[\s\u200b]/g, '').toLowerCase();

const NOTHING = /^(?:[\p{Pd}.x×✕✗❌]*|없음|해당없음|n\/a|none|null)$/u;

export const saysNothing = (cell: string): boolean => NOTHING.test(keyOf(cell));

export const saysYes = (cell: string): boolean =>
  /^(?:[예네유oㅇ○◯●◎⭕v√✓✔☑✅y1]\ufe0f?|yes|true)$/.test(keyOf(cell));

export const saysNo = (cell: string): boolean =>
  cell !== '' && (saysNothing(cell) || /^(?:아니[오요]|무|no?|false|0)$/.test(keyOf(cell)));

const NO_VAN =
  /^(?:(?:도보|자가용?|자차|개별|직접|부모님?)(?:등원|하원|등하원|귀가|픽업)?|미이용|미탑승|안탐|(?:이용)?안함|walks?)$/;

/** 도보, 자차 and the like: the child comes or goes some other way. */
export const saysNoVan = (cell: string): boolean => NO_VAN.test(keyOf(cell));

export function readText(rule: z.ZodString, cell: string): string {
  const { data } = rule.safeParse(cell.replace(/ ?\n ?/g, ' '));
  // U+FFFD stands where an earlier save lost a letter.
  if (data === undefined || data.includes('\ufffd')) throw new Fault('bad_text', cell);
  return data;
}

const MOBILES =
  /(?<!\d)(?:(?:\+|00)?82[ .-]*)?(?:\(0\) ?|0)?1[016-9][ ).-]*\d{3,4}[ .-]*\d{4}(?!\d)/g;
// 8.21012E+11, and the 821012000000 that it turns into, which is some stranger's number.
const ROUNDED = /\de\+?\d|^82\d{4}0{6}$/i;

const plainDigits = (cell: string): string =>
  cell
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    // Stored as a number: 1012345678.0 or 1,012,345,678.
    .replace(/^(\d{9,})\.0+$/, '$1')
    .replace(/^1[,. ](\d{3})[,. ](\d{3})[,. ](\d{3})$/, '1$1$2$3');

export const holdsMobile = (cell: string): boolean => plainDigits(cell).search(MOBILES) >= 0;

/** The mobile numbers in a cell, and whatever else it says. A cell with words and no number is a fault. */
export function readPhones(cell: string): { phones: string[]; rest: string } {
  if (saysNothing(cell)) return { phones: [], rest: '' };
  const text = plainDigits(cell);
  if (ROUNDED.test(text)) throw new Fault('phone_rounded', cell);

  const phones = (text.match(MOBILES) ?? []).flatMap((number) => parseMobile(number) ?? []);
  const rest = text.replace(MOBILES, (number) => (parseMobile(number) ? ' ' : number));
  if (phones.length > 0) return { phones, rest };
  const short = /^0?10\d{1,7}$/.test(text.replace(/\D/g, ''));
  throw new Fault(short ? 'phone_too_short' : 'bad_phone', cell);
}

export function readWeekdays(cell: string): number[] | null {
  if (saysNothing(cell)) return null;
  const weekdays = parseWeekdays(cell);
  if (!weekdays) throw new Fault('bad_weekdays', cell);
  return weekdays;
}

export function readConsent(cell: string): boolean | null {
  const word = keyOf(cell);
  if (word === '') return null;
  if (saysYes(cell) || /^(?:동의함?|완료)$/.test(word)) return true;
  if (saysNo(cell) || /^(?:[미비]동의|동의안함|거부)$/.test(word)) return false;
  throw new Fault('bad_consent', cell);
}

export const NOTICE_NAMES: Record<MutableType, { ko: string; en: string }> = {
  boarding: { ko: '승차', en: 'Boarding' },
  alighting: { ko: '하차', en: 'Alighting' },
  arrival: { ko: '학원 도착', en: 'Arrival' },
  walking_departure: { ko: '도보 하원', en: 'Walking departure' },
};

export function readMutedTypes(cell: string): MutableType[] | null {
  if (saysNothing(cell)) return null;
  const words = new Set(keyOf(cell).split(/[,/·;]/));
  const types = MUTABLE_TYPES.filter((type) =>
    Object.values(NOTICE_NAMES[type]).some((name) => words.has(keyOf(name))),
  );
  if (types.length < words.size) throw new Fault('bad_muted_types', cell);
  return types;
}
