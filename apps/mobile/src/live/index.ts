import { streamChanges } from '@pickup/core/contract/live';
import { useEffect, useState } from 'react';
import { onFrontChange } from '@/platform/app-state';
import { recorder } from '@/recording';
import { useSession } from '@/session';
import { opening } from './open-stream';
import { refresh } from './refresh';
import { stayCurrent, type LiveParts } from './stay-current';

export { useGrownTrip } from './path-growth';
export { useTodayClock } from './refresh-today';
export { followVans, useVanMoves } from './van-moves';

const parts: LiveParts = {
  open: opening(streamChanges, { query: { watched: 'true' } }),
  refresh,
  onWatched() {
    if (useSession.getState().session?.user.liveConsent) recorder.askPace();
  },
};

export function useInFront(): boolean {
  const [inFront, setInFront] = useState(true);
  useEffect(() => onFrontChange(setInFront), []);
  return inFront;
}

/**
 * Keeps every screen current while the app is in front. Mount it once.
 * Returns whether the stream has opened, or failed to, at least once.
 */
export function useLiveUpdates(): boolean {
  const inFront = useInFront();
  const [hasTried, setHasTried] = useState(false);
  useEffect(() => {
    if (inFront) return stayCurrent({ ...parts, onTried: () => setHasTried(true) });
  }, [inFront]);
  return hasTried;
}
