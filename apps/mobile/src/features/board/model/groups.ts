import type { Board } from '@pickup/core/contract/board';
import { hasPlaceToday, type LineVisit } from '@pickup/core/runs/route-line';
import type { Card } from './cards';

/** In the order in which a visit lists them. */
const SIDES = ['gettingOff', 'gettingOn'] as const;
export type Side = (typeof SIDES)[number];

export interface VisitGroup {
  kind: 'visit';
  key: string;
  visit: LineVisit<Card>;
  side: Side;
  cards: Card[];
}

/** A stretch of the list: one side of a visit, the rides with no direction, or those of other days. */
export type Group = VisitGroup | { kind: 'plain' | 'notToday'; key: string; cards: Card[] };

/** A child is at two visits but has one card, at their own stop. The academy's groups have none. */
export function groupCards(
  { visits }: Pick<Board, 'visits'>,
  cards: readonly Card[],
  line: readonly LineVisit<Card>[],
): Group[] {
  const onLine = line.flatMap((visit) =>
    SIDES.filter((side) => visit[side].length > 0).map((side): Group => {
      const own = visit.place === 'stop' ? visit[side] : [];
      return { kind: 'visit', key: `${visit.key}/${side}`, visit, side, cards: own };
    }),
  );
  const positions = new Map(visits.map(({ id }, position) => [id, position]));
  const positionOf = ({ visitId }: Card): number => positions.get(visitId ?? '') ?? visits.length;
  const plain = cards
    .filter((card) => hasPlaceToday(card) && !card.direction)
    .sort((a, b) => positionOf(a) - positionOf(b));
  const offLine: Group[] = [
    { kind: 'plain', key: 'plain', cards: plain },
    { kind: 'notToday', key: 'notToday', cards: cards.filter((card) => !hasPlaceToday(card)) },
  ];
  return [...onLine, ...offLine.filter((group) => group.cards.length > 0)];
}

/** A group's heading, or one of its cards. */
export interface ListRow {
  key: string;
  group: Group;
  card?: Card;
  /** How many of its kind, headings or cards, come before it. */
  ordinal: number;
}

/** With `found`, only those cards and their headings. */
export function rowsOf(groups: readonly Group[], found?: ReadonlyMap<Group, Card[]>): ListRow[] {
  const rows: ListRow[] = [];
  let headings = 0;
  for (const [index, group] of groups.entries()) {
    const cards = found ? found.get(group) : group.cards;
    if (!cards) continue;
    const isHeadless = group.kind === 'plain' && index === 0;
    if (!isHeadless) rows.push({ key: group.key, group, ordinal: headings++ });
    for (const card of cards) {
      rows.push({ key: card.id, group, card, ordinal: rows.length - headings });
    }
  }
  return rows;
}
