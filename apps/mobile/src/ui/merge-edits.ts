/** One part of a form: as it was opened, as this person left it, and as it is saved now. */
interface Edits<Value> {
  opened: Value;
  mine: Value;
  theirs: Value;
}

interface Merged<Value> {
  value: Value;
  /** The paths of the fields that both changed, differently. This person's value is kept. */
  clashes: string[][];
}

type Fields = Record<string, unknown>;

/** A row of a form's list. `savedAs` holds the saved fields that name it, and is null if it is new. */
type Row = Fields & { savedAs: Fields | null };

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

const under = (key: string | number, { clashes }: Merged<unknown>): string[][] =>
  clashes.map((path) => [String(key), ...path]);

const placeIn = (rows: Row[], { savedAs }: Row): number =>
  rows.findIndex((row) => JSON.stringify(row.savedAs) === JSON.stringify(savedAs));

const isRenamed = (row: Row): boolean =>
  Object.entries(row.savedAs ?? {}).some(([field, saved]) => row[field] !== saved);

/** Rows that `order` lacks go last. */
function inOrderOf<Item>(order: Row[], items: Item[], rowOf: (item: Item) => Row): Item[] {
  function rank(item: Item): number {
    const place = placeIn(order, rowOf(item));
    return place === -1 ? order.length : place;
  }
  return [...items].sort((a, b) => rank(a) - rank(b));
}

function mergeRows({ opened, mine, theirs }: Edits<Row[]>): Merged<Row[]> {
  const theirNewRows = theirs.filter((row) => placeIn(opened, row) === -1);
  const kept = mine.flatMap((row): Merged<Row>[] => {
    const place = placeIn(opened, row);
    const before = opened[place];
    if (!before) return [{ value: row, clashes: [] }];
    // A new row in the place of one that went is that row, renamed.
    const now = theirs[placeIn(theirs, row)] ?? theirNewRows.find((it) => it === theirs[place]);
    if (now) return [mergeEdits({ opened: before, mine: row, theirs: now })];
    // A removed row stays removed, unless this person has made another of it.
    return isRenamed(row) ? [{ value: { ...row, savedAs: null }, clashes: [] }] : [];
  });
  const keptRows = kept.map(({ value }) => value);
  const added = theirNewRows.filter((row) => placeIn(keptRows, row) === -1);
  const all = [...kept, ...added.map((value) => ({ value, clashes: [] }))];

  const reordered = inOrderOf(opened, mine, (row) => row).some((row, at) => row !== mine[at]);
  const rows = reordered ? all : inOrderOf(theirs, all, ({ value }) => value);
  return {
    value: rows.map(({ value }) => value),
    clashes: rows.flatMap((row, index) => under(index, row)),
  };
}

function mergeSets({ opened, mine, theirs }: Edits<unknown[]>): Merged<unknown[]> {
  const stays = (item: unknown): boolean =>
    !opened.includes(item) || (mine.includes(item) && theirs.includes(item));
  return { value: [...new Set([...theirs, ...mine])].filter(stays), clashes: [] };
}

function mergeFields({ opened, mine, theirs }: Edits<Fields>): Merged<Fields> {
  const merged: Merged<Fields> = { value: {}, clashes: [] };
  for (const key of Object.keys({ ...theirs, ...mine })) {
    const field = mergeEdits({ opened: opened[key], mine: mine[key], theirs: theirs[key] });
    merged.value[key] = field.value;
    merged.clashes.push(...under(key, field));
  }
  return merged;
}

function mergeAny(edits: Edits<unknown>): Merged<unknown> {
  const { opened, mine, theirs } = edits;
  const sides = [opened, mine, theirs];
  if (sides.every(Array.isArray)) {
    const hasRows = sides.flat().some(isFields);
    return hasRows ? mergeRows(edits as Edits<Row[]>) : mergeSets(edits as Edits<unknown[]>);
  }
  if (sides.every(isFields)) return mergeFields(edits as Edits<Fields>);
  if (mine === opened) return { value: theirs, clashes: [] };
  return { value: mine, clashes: theirs === opened || theirs === mine ? [] : [[]] };
}

/** Lays this person's edits over what someone else saved. A list holds rows, or else is a set. */
export function mergeEdits<Value>(edits: Edits<Value>): Merged<Value> {
  return mergeAny(edits) as Merged<Value>;
}
