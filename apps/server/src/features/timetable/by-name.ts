const collator = new Intl.Collator('ko', { numeric: true });

/** 2호차 comes before 10호차. */
export const byName = (a: { name: string }, b: { name: string }): number =>
  collator.compare(a.name, b.name);
