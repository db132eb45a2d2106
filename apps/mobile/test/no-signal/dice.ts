import * as fc from 'fast-check';

const SIDES = 1000;
const die = () => fc.noBias(fc.nat(SIDES - 1));

/** Seeded chance, for choices that depend on how things have gone so far. */
export function diceFrom(draw: fc.GeneratorValue) {
  const roll = () => draw(die) / SIDES;
  return {
    chance: (probability: number) => roll() < probability,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(roll() * items.length)]!,
  };
}

export type Dice = ReturnType<typeof diceFrom>;
