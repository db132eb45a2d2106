/** The numbers that a save adds while it removes others. They start without link consent. */
export function replacementNumbers(before: readonly string[], after: readonly string[]): string[] {
  const removesOne = before.some((phone) => !after.includes(phone));
  return removesOne ? after.filter((phone) => !before.includes(phone)) : [];
}
