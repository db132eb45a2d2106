const MOST_NAMES = 3;

/** A few children by name, or else the first of them and how many more. */
export function namesOf(
  students: readonly { name: string }[],
  andOthers: (first: string, count: number) => string,
): string {
  const names = students.map(({ name }) => name);
  return names.length > MOST_NAMES ? andOthers(names[0] ?? '', names.length - 1) : names.join(', ');
}
