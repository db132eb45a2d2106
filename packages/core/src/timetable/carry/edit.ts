export interface Edit<Value> {
  before: Value;
  after: Value;
}

export interface Carried<Value> {
  value: Value;
  /** Part of the edit was left out, because someone had planned that part otherwise. */
  missed: boolean;
}

export const alike = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** What becomes of a later value: it follows the edit, unless it was itself changed. */
export function carry<Value>({ before, after }: Edit<Value>, later: Value): Carried<Value> {
  if (alike(before, later)) return { value: after, missed: false };
  return { value: later, missed: !alike(before, after) && !alike(after, later) };
}
