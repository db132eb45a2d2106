import { alike } from '../../timetable/carry/edit.ts';

/** Some fields as an import found them, and as it left them. */
export interface FieldChange<Fields> {
  was: Fields;
  became: Fields;
}

export function fieldChange<Whole, Key extends keyof Whole>(
  before: Whole,
  after: Whole,
  keys: readonly Key[],
): FieldChange<Pick<Whole, Key>> {
  const pick = (whole: Whole): Pick<Whole, Key> =>
    Object.fromEntries(keys.map((key) => [key, whole[key]])) as Pick<Whole, Key>;
  return { was: pick(before), became: pick(after) };
}

export const isChange = ({ was, became }: FieldChange<unknown>): boolean => !alike(was, became);

/** Puts back each field that is still as the import left it. */
export function putBack<Fields extends object, Whole extends Fields>(
  current: Whole,
  change: FieldChange<Fields> | undefined,
): Whole {
  if (!change) return current;
  const untouched = Object.entries(change.was).filter(([key]) =>
    alike(current[key as keyof Fields], change.became[key as keyof Fields]),
  );
  return { ...current, ...Object.fromEntries(untouched) };
}
