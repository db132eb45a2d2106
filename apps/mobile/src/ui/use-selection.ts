import { useState } from 'react';

export interface Selection<Item> {
  /** Those that still exist. A search does not untick any. */
  chosen: Item[];
  has: (item: { id: string }) => boolean;
  set: (items: readonly { id: string }[], ticked: boolean) => void;
  clear: () => void;
}

export function useSelection<Item extends { id: string }>(all: readonly Item[]): Selection<Item> {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const has = ({ id }: { id: string }): boolean => ids.has(id);

  function set(items: readonly { id: string }[], ticked: boolean): void {
    const next = new Set(ids);
    for (const { id } of items) {
      if (ticked) next.add(id);
      else next.delete(id);
    }
    setIds(next);
  }

  return { chosen: all.filter(has), has, set, clear: () => setIds(new Set()) };
}
