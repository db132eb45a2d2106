import type { PathGrowth } from '@pickup/core/contract/live';
import type { Trip } from '@pickup/core/contract/trips';
import { create } from 'zustand';
import { onForget } from '@/session';

const useGrowth = create<Partial<Record<string, PathGrowth>>>(() => ({}));
onForget(() => useGrowth.setState({}, true));

export const hearGrowth = (growth: PathGrowth): void =>
  useGrowth.setState({ [growth.tripId]: growth });

/** A trip with the points that have been stored since it was fetched. */
export function useGrownTrip(trip: Trip): Trip {
  const growth = useGrowth((byTrip) => byTrip[trip.id]);
  if (!growth || growth.pointCount <= trip.pointCount) return trip;
  return { ...trip, pointCount: growth.pointCount, lastPointAt: growth.lastPointAt };
}
