import { startTransition, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

/** Follows a store at leisure, so that a tap's countdown waits for no other part of any screen. */
export function useDeferredStore<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    const follow = (): void => startTransition(() => setState(store.getState()));
    follow();
    return store.subscribe(follow);
  }, [store]);
  return state;
}
