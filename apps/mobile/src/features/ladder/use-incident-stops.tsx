import { listTripIncidents } from '@pickup/core/contract/ladder';
import type { TripDetail } from '@pickup/core/contract/trips';
import { SECOND } from '@pickup/core/seoul-time';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { momentText } from '@/text/moment';
import { Inline } from '@/ui/layout';
import type { TimelineStop } from '@/ui/timeline';
import { byPerson, ReachChip } from './reach-chip';
import { ladderText } from './text';

/** For a trip's timeline: who was told of its alerts, and who went to check. */
export function useIncidentStops({
  id,
  day,
  alerts,
}: TripDetail): (TimelineStop & { at: string })[] {
  const t = useText(ladderText);
  const { data: incidents = [] } = useAnswer(
    listTripIncidents,
    { params: { id } },
    {
      enabled: alerts.length > 0,
      refetchInterval: ({ state }) => Boolean(state.data?.some((it) => !it.closedAt)) && 5 * SECOND,
    },
  );

  const told = incidents
    .flatMap((incident) => byPerson(incident.reaches))
    .map(({ name, firstAt, reaches }) => ({
      at: firstAt,
      title: t.told(name),
      children: (
        <Inline gap={4}>
          {reaches.map((reach) => (
            <ReachChip key={reach.medium} reach={reach} />
          ))}
        </Inline>
      ),
    }));
  const checked = incidents
    .flatMap((incident) => incident.acknowledgements)
    .map(({ at, name }) => ({ at, title: t.checking(name) }));

  return [...told, ...checked].map((stop, index) => ({
    ...stop,
    key: `incident ${index}`,
    time: momentText(stop.at, day),
  }));
}
