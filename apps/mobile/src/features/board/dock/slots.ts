/**
 * Gives each new id the lowest free slot and leaves the others where they are, so that a Cancel
 * never slides away from the finger that is reaching for it.
 */
export function keepSlots(slots: readonly (string | null)[], ids: string[]): (string | null)[] {
  const newcomers = ids.filter((id) => !slots.includes(id));
  const kept = slots.map((id) => (id && ids.includes(id) ? id : (newcomers.shift() ?? null)));
  return ids.length === 0 ? [] : [...kept, ...newcomers];
}
