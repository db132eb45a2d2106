/** Browser tabs share one store, but each has its own memory. A phone has no other tabs. */
export const otherTabs: { tell: () => void; onTold: (listener: () => void) => void } = {
  tell: () => undefined,
  onTold: () => undefined,
};
