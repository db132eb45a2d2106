import type { Route } from '@pickup/core/contract/roster-entities';
import { getRouteHabits } from '@pickup/core/contract/routes';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useWatch } from '@/shaken/react-hook-form';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { shiftTyped, timeTyped, type RouteFormState, type TypedVisit } from '../route-draft';
import { routesText } from '../text';

/** The named visits trade places among themselves, and the others stay where they are. */
function inOrderOf(ids: readonly string[], visits: readonly TypedVisit[]): TypedVisit[] {
  const named = ids.flatMap((id) => visits.find(({ savedAs }) => savedAs?.id === id) ?? []);
  const queue = named.map((visit) => ({ ...visit, orderStated: true }));
  return visits.map((visit) => (named.includes(visit) ? (queue.shift() ?? visit) : visit));
}

interface HabitOffersProps {
  form: RouteFormState;
  route: Route;
  onTake: (visits: TypedVisit[]) => void;
}

/** Offers the order and the times that the route's latest runs show. */
export function HabitOffers({ form, route, onTake }: HabitOffersProps): ReactNode {
  const t = useText(routesText);
  const [visits, timedFrom] = useWatch({ control: form.control, name: ['visits', 'timedFrom'] });
  const habits = useAnswer(getRouteHabits, { params: { id: route.id } }).data;
  if (!habits) return null;

  const reordered = inOrderOf(habits.usualOrder ?? [], visits);
  const retimed = visits.map((visit) => {
    const usual = habits.usualTimes.find(({ visitId }) => visitId === visit.savedAs?.id)?.time;
    if (!usual) return visit;
    const { departureTime } = route;
    const time = departureTime && timedFrom ? shiftTyped(usual, departureTime, timedFrom) : usual;
    return time === timeTyped(visit.plannedTime) ? visit : { ...visit, plannedTime: time };
  });
  const newTimes = retimed.filter((visit) => !visits.includes(visit));

  return (
    <>
      {reordered.some(({ savedAs }, index) => savedAs?.id !== visits[index]?.savedAs?.id) && (
        <Banner
          tone="neutral"
          icon="route"
          title={t.usualOrder}
          message={reordered.map(({ stopName }) => stopName).join(' → ')}
        >
          <Button label={t.takeOrder} onPress={() => onTake(reordered)} />
        </Banner>
      )}
      {newTimes.length > 0 && (
        <Banner
          tone="neutral"
          icon="clock"
          title={t.usualTimes}
          message={newTimes.map((visit) => `${visit.plannedTime} ${visit.stopName}`).join('\n')}
        >
          <Button label={t.takeTimes} onPress={() => onTake(retimed)} />
        </Banner>
      )}
    </>
  );
}
