/** Hears a browser tab being closed. A phone gives no such warning. */
export const onPageClose: (listener: () => void) => void = () => undefined;
