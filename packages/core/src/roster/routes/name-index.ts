import { keyOf } from '../sheet/cells.ts';
import type { Recognisable } from './records.ts';

const MAX_NAMES_KEPT = 5;

/** Notes that a file calls something by this name. */
export function recognise(item: Recognisable, name: string): void {
  if (!item.importedAs.includes(name) && item.importedAs.length < MAX_NAMES_KEPT)
    item.importedAs.push(name);
}

/** Things by their names, or failing that by the names that files had for them. */
export class NameIndex<Item extends Recognisable> {
  readonly #current = new Map<string, Item[]>();
  readonly #former = new Map<string, Item[]>();

  add(item: Item, name: string): void {
    addTo(this.#current, keyOf(name), item);
    for (const former of new Set(item.importedAs.map(keyOf))) addTo(this.#former, former, item);
  }

  find(name: string): readonly Item[] {
    const key = keyOf(name);
    return this.#current.get(key) ?? this.#former.get(key) ?? [];
  }
}

export function addTo<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key) ?? [];
  list.push(item);
  lists.set(key, list);
}
