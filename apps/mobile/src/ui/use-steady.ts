import { useLayoutEffect, useRef, useState } from 'react';

type Handler = (...args: never[]) => void;

/** The same functions at every render, so that they redraw nothing. Each calls the latest given. */
export function useSteady<Handlers extends Record<keyof Handlers, Handler>>(
  handlers: Handlers,
): Handlers {
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  const [steady] = useState(() => {
    const names = Object.keys(handlers) as (keyof Handlers)[];
    const relays = names.map((name) => [name, (...args: never[]) => latest.current[name](...args)]);
    return Object.fromEntries(relays) as Handlers;
  });
  return steady;
}
