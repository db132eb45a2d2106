import type { Guardian } from '../contract/roster-entities.ts';

export interface Correction {
  from: string;
  to: string;
}

type Contact = Pick<Guardian, 'name' | 'phone'>;

const without = (some: readonly Contact[], others: readonly Contact[]): Contact[] =>
  some.filter(({ phone }) => !others.some((other) => other.phone === phone));

/** The numbers that a save has replaced. Where it replaced several, the guardians' names pair them. */
export function correctedNumbers(
  before: readonly Contact[],
  after: readonly Contact[],
): Correction[] {
  const [gone, added] = [without(before, after), without(after, before)];
  const isOneForOne = gone.length === 1 && added.length === 1;
  return gone.flatMap(({ name, phone }) => {
    const [successor, ...rivals] = added.filter((it) => isOneForOne || it.name === name);
    return successor && rivals.length === 0 ? { from: phone, to: successor.phone } : [];
  });
}

/** Another child's guardians with the same corrections. A number that they have already is kept once. */
export function withCorrections(
  guardians: readonly Guardian[],
  corrections: readonly Correction[],
): Guardian[] {
  return guardians.flatMap((guardian) => {
    const to = corrections.find(({ from }) => from === guardian.phone)?.to;
    if (!to) return guardian;
    return guardians.some(({ phone }) => phone === to) ? [] : { ...guardian, phone: to };
  });
}
