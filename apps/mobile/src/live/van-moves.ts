import { streamVans, VanMove, type AgedPoint } from '@pickup/core/contract/positions';
import { listVans, type Van } from '@pickup/core/contract/today';
import { LONGEST_SILENCE } from '@pickup/core/geo';
import { create } from 'zustand';
import { keyOf, queryClient } from '@/api/queries';
import { onForget } from '@/session';
import { followStream } from './follow-stream';
import { opening } from './open-stream';
import { answerRefresher } from './refresh-answers';

export interface HeardPosition {
  position: AgedPoint;
  /** By this device's clock. */
  heardAt: number;
}

interface VanMoves {
  byTrip: Partial<Record<string, HeardPosition>>;
  /** The stream has failed, so positions have to be asked for. */
  down: boolean;
}

export const useVanMoves = create<VanMoves>(() => ({ byTrip: {}, down: false }));
onForget(() => useVanMoves.setState({ byTrip: {} }));

const refreshAnswers = answerRefresher(queryClient);
const refreshVans = (): void => refreshAnswers({ queryKey: keyOf(listVans) });

function hear({ tripId, position }: VanMove): void {
  const heard = { position, heardAt: Date.now() };
  const before = useVanMoves.getState().byTrip[tripId];
  useVanMoves.setState(({ byTrip }) => ({ byTrip: { ...byTrip, [tripId]: heard } }));
  if (before && heard.heardAt - before.heardAt <= LONGEST_SILENCE) return;

  // A van that was silent has had no arrival times, and now it may.
  const listed = queryClient.getQueryData<Van[]>(keyOf(listVans));
  const age = listed?.find((van) => van.tripId === tripId)?.position?.ageMs ?? Infinity;
  if (age > LONGEST_SILENCE) refreshVans();
}

/** Keeps `useVanMoves` current. `picked` is trips' ids with commas between. Returns the way to stop. */
export const followVans = (picked: string): (() => void) =>
  followStream({
    open: opening(streamVans, { query: { picked } }),
    onUp() {
      useVanMoves.setState({ down: false });
      refreshVans();
    },
    onEvent: ({ data }) => hear(VanMove.parse(JSON.parse(data))),
    onDown: () => useVanMoves.setState({ down: true }),
  });
