import { getOrAdd } from '@pickup/core/get-or-add';
import { nameSearch } from '@pickup/core/search';
import { useCallback, useMemo } from 'react';
import type { Card } from '../model/cards';
import type { Group } from '../model/groups';

/** Every tap makes new cards, but their names are indexed again only when one of those changes. */
export function useCardSearch(groups: readonly Group[]): (typed: string) => Map<Group, Card[]> {
  const listed = useMemo(
    () => groups.flatMap((group) => group.cards.map((card) => ({ group, card }))),
    [groups],
  );
  const names = useMemo(() => JSON.stringify(listed.map(({ card }) => card.name)), [listed]);
  const search = useMemo(
    () => nameSearch((JSON.parse(names) as string[]).map((name, index) => ({ name, index }))),
    [names],
  );
  return useCallback(
    (typed) => {
      const found = new Map<Group, Card[]>();
      for (const { index } of search(typed)) {
        const match = listed[index];
        if (match) getOrAdd(found, match.group, () => []).push(match.card);
      }
      return found;
    },
    [listed, search],
  );
}
