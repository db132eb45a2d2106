import type { Board, Run } from '@pickup/core/contract/board';

/** The same van's next run that has children to collect. */
export function followingRun(runs: readonly Run[], board: Board): Run | undefined {
  const timeOf = ({ departureTime }: Run | Board): string => departureTime ?? '24:00';
  return runs
    .filter(({ route }) => route.vehicleId === board.route.vehicleId)
    .filter(({ trip, waiting }) => (trip ? trip.state === 'active' : waiting > 0))
    .sort((a, b) => timeOf(a).localeCompare(timeOf(b)))
    .find((run) => timeOf(run) > timeOf(board));
}
