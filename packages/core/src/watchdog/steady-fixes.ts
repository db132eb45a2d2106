import { metresBetween, type Fix } from '../geo.ts';

/** Metres. A fix that admits a greater error cannot tell one stop from the next. */
const WORST_ACCURACY = 100;
/** Metres. A path that is this much longer for a fix has jumped there and back. */
const LONGEST_DETOUR = 350;
const MOST_JUMPS_IN_A_ROW = 3;

export const isAccurate = ({ accuracy }: Fix): boolean => (accuracy ?? 0) <= WORST_ACCURACY;

/** The shortest way to a fix, where each fix that is left out counts as the longest detour. */
interface Way {
  fix: Fix;
  metres: number;
  before?: Way;
}

/** The fixes that can be believed to the nearest stop. The first and the last may still be jumps. */
export function steadyFixes(path: readonly Fix[]): Fix[] {
  const ways: Way[] = [];
  for (const fix of path.filter(isAccurate)) {
    const latestFirst = ways.slice(-1 - MOST_JUMPS_IN_A_ROW).reverse();
    const choices = latestFirst.map((before, leftOut) => {
      const metres = before.metres + metresBetween(before.fix, fix) + leftOut * LONGEST_DETOUR;
      return { fix, metres, before };
    });
    ways.push(choices.sort((a, b) => a.metres - b.metres)[0] ?? { fix, metres: 0 });
  }

  const steady: Fix[] = [];
  for (let way = ways.at(-1); way; way = way.before) steady.push(way.fix);
  return steady.reverse();
}
