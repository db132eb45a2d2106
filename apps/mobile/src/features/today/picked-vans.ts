import { MAX_PICKED_TRIPS } from '@pickup/core/contract/positions';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { followVans, useInFront } from '@/live';

const usePicks = create<{ picks: { tripIds: string[] }[] }>(() => ({ picks: [] }));

/** Has the vans on these trips followed every second, for as long as its caller is shown. */
export function usePick(tripIds: readonly string[]): void {
  const listed = tripIds.join();
  useEffect(() => {
    if (listed === '') return;
    const pick = { tripIds: listed.split(',') };
    usePicks.setState(({ picks }) => ({ picks: [...picks, pick] }));
    return () => usePicks.setState(({ picks }) => ({ picks: picks.filter((it) => it !== pick) }));
  }, [listed]);
}

/** Follows the vans while Today is in sight, and no longer, since it keeps their phones busy. */
export function useMovingVans(): void {
  const inFront = useInFront();
  const inSight = useIsFocused() && inFront;
  const picked = usePicks(({ picks }) =>
    [...new Set(picks.flatMap(({ tripIds }) => tripIds))].slice(-MAX_PICKED_TRIPS).join(),
  );
  useEffect(() => (inSight ? followVans(picked) : undefined), [inSight, picked]);
}
