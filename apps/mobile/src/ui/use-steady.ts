import { useLayoutEffect, useMemo, useRef, useState } from 'react';

type Handler = (...args: never[]) => void;

/** The same functions at every render, so that they redraw nothing. Each calls the latest given. */
export function useSteady<Handlers extends Record<keyof Handlers, Handler>>(
  handlers: Handlers,
): Handlers {
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  const [names] = useState(() => Object.keys(handlers) as (keyof Handlers)[]);
  return useMemo(() => {
    const relays: Partial<Record<keyof Handlers, Handler>> = {};
    for (const name of names) relays[name] = (...args) => latest.current[name](...args);
    return relays as Handlers;
  }, [names]);
}
