import { getOrAdd } from './get-or-add.ts';
import { disassemble, getChoseong } from './shaken/es-hangul.ts';

// A 천지인 keyboard shows these dots while a vowel is half typed.
const IGNORED = /[\s\u318d\u119e\u11a2]/g;
const ONLY_CONSONANTS = /^[ㄱ-ㅎ][ㄱ-ㅎa-z0-9]*$/;

/** On a 천지인 keyboard, further presses turn each letter into those after it: 박 starts as 비. */
const LETTER_PATHS = [
  ...['ㄱㅋㄲ', 'ㄴㄹ', 'ㄷㅌㄸ', 'ㅂㅍㅃ', 'ㅅㅎㅆ', 'ㅈㅊㅉ', 'ㅇㅁ'],
  ...['ㅣㅏㅐ', 'ㅣㅏㅑㅒ', 'ㅓㅔ', 'ㅕㅖ', 'ㅡㅜㅠ', 'ㅠㅝㅞ'],
];

const fold = (text: string): string => text.normalize('NFC').replace(IGNORED, '');

/** 김민준A → ㄱㅁㅈA */
export const initialsOf = (name: string): string =>
  getChoseong(fold(name), { keepNonHangul: true });

interface Spelling {
  name: string;
  initials: string;
  /** The keys struck for the whole name, and for each of its syllables. */
  keystrokes: string;
  syllables: string[];
}

/** Names share few syllables, and a board indexes all of its names afresh at every change. */
function remembering(read: (syllable: string) => string): (syllable: string) => string {
  const known = new Map<string, string>();
  return (syllable) => getOrAdd(known, syllable, () => read(syllable));
}

const keysOf = remembering(disassemble);
const initialOf = remembering(initialsOf);

function spell(text: string): Spelling {
  const name = fold(text).toLowerCase();
  const syllables = Array.from(name, keysOf);
  const initials = Array.from(name, initialOf).join('');
  return { name, initials, keystrokes: syllables.join(''), syllables };
}

/** Whether the keys begin the syllables from `start` on, each typed whole or as its initial. */
function spellsFrom(keys: string, syllables: string[], start: number): boolean {
  const syllable = syllables[start];
  if (!syllable?.startsWith(keys.charAt(0))) return false;
  return (
    syllable.startsWith(keys) ||
    [syllable, syllable.charAt(0)].some(
      (part) => keys.startsWith(part) && spellsFrom(keys.slice(part.length), syllables, start + 1),
    )
  );
}

/** The keys as they stand, and as they may stand once their last letter is finished. */
function readingsOf(keys: string): string[] {
  const last = keys.slice(-1);
  const finished = LETTER_PATHS.flatMap((path) => Array.from(path.split(last)[1] ?? ''));
  return [keys, ...finished.map((letter) => keys.slice(0, -1) + disassemble(letter))];
}

/**
 * Indexes people once, and returns a search that keeps their order.
 *
 * A keyboard composes 박서준 through 밗, so keystrokes are always matched from the start of the
 * name. Looser readings apply only when nobody else matches, since 서 would otherwise find 김민석
 * beside 이서연.
 */
export function nameSearch<Person extends { name: string }>(
  people: readonly Person[],
): (typed: string) => Person[] {
  const index = people.map((person) => ({ person, ...spell(person.name) }));
  const find = (matches: (spelling: Spelling) => boolean): Person[] =>
    index.filter(matches).map(({ person }) => person);

  return (typed) => {
    const query = fold(typed).toLowerCase();
    const keys = disassemble(query);
    if (ONLY_CONSONANTS.test(keys)) return find(({ initials }) => initials.includes(keys));

    const found = find(
      ({ name, keystrokes }) => name.includes(query) || keystrokes.startsWith(keys),
    );
    if (found.length > 0) return found;

    const readings = readingsOf(keys);
    // Every reading has these, and looking for them rules out most names far sooner.
    const settled = Array.from(keys).slice(0, -1);
    return find(
      ({ keystrokes, syllables }) =>
        settled.every((key) => keystrokes.includes(key)) &&
        syllables.some((_, start) => readings.some((each) => spellsFrom(each, syllables, start))),
    );
  };
}
