import { disassemble, getChoseong } from 'es-hangul';

// A 천지인 keyboard shows these dots while a vowel is half typed.
const IGNORED = /[\s\u318d\u119e\u11a2]/g;
const ONLY_CONSONANTS = /^[ㄱ-ㅎ][ㄱ-ㅎa-z0-9]*$/;

const fold = (text: string): string => text.normalize('NFC').replace(IGNORED, '');

/** 김민준A → ㄱㅁㅈA */
export const initialsOf = (name: string): string =>
  getChoseong(fold(name), { keepNonHangul: true });

interface Spelling {
  name: string;
  initials: string;
  /** The keys struck for the name from each syllable on: the whole name comes first. */
  keystrokes: string[];
}

function spell(text: string): Spelling {
  const name = fold(text).toLowerCase();
  const syllables = Array.from(name, (syllable) => disassemble(syllable));
  const keystrokes = syllables.map((_, start) => syllables.slice(start).join(''));
  return { name, initials: initialsOf(name), keystrokes };
}

/**
 * Indexes people once, and returns a search that keeps their order.
 *
 * A keyboard composes 박서준 through 밗, so keystrokes are matched as well as syllables:
 * always from the start of the name, and from a later syllable only when nobody else matches,
 * since 서 would otherwise find 김민석 beside 이서연.
 */
export function nameSearch<Person extends { name: string }>(
  people: readonly Person[],
): (typed: string) => Person[] {
  const index = people.map((person) => ({ person, ...spell(person.name) }));
  const find = (matches: (spelling: Spelling) => boolean | undefined): Person[] =>
    index.filter(matches).map(({ person }) => person);

  return (typed) => {
    const query = fold(typed).toLowerCase();
    const keys = disassemble(query);
    if (ONLY_CONSONANTS.test(keys)) return find(({ initials }) => initials.includes(keys));

    const found = find(
      ({ name, keystrokes }) => name.includes(query) || keystrokes[0]?.startsWith(keys),
    );
    if (found.length > 0) return found;
    return find(({ keystrokes }) => keystrokes.some((rest) => rest.startsWith(keys)));
  };
}
