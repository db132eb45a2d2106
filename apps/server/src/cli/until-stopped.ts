/** Resolves at Ctrl-C or SIGTERM. Call it before starting anything that must be closed in order. */
export function untilStopped(): Promise<void> {
  return new Promise((resolve) => {
    // They stay registered: npm and the launcher each pass on the same Ctrl-C.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}
