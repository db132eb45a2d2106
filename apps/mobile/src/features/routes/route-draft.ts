import { Name, TimeOfDay } from '@pickup/core/contract/fields';
import type { Route } from '@pickup/core/contract/roster-entities';
import { NewRoute } from '@pickup/core/contract/routes';
import * as z from 'zod';

/** A number pad has no colon, so 930 and 9:30 are both 09:30. */
const TypedTime = z
  .string()
  .trim()
  .transform((typed) =>
    typed ? typed.replace(/^(\d\d?)[:. ]?(\d\d)$/, '$1:$2').padStart(5, '0') : null,
  )
  .pipe(TimeOfDay.nullable());

/** A route as its form holds it: each stop remembers the name under which it was saved. */
export const RouteDraft = NewRoute.required().extend({
  departureTime: TypedTime,
  stops: z.array(z.object({ name: Name, savedAs: z.object({ name: z.string() }).nullable() })),
});

const NEW_ROUTE = { name: '', chaperoneIds: [], active: true, direction: null, vehicleId: null };

export const draftOfRoute = (route?: Route): z.input<typeof RouteDraft> => ({
  ...(route ?? NEW_ROUTE),
  departureTime: route?.departureTime ?? '',
  stops: route?.stops.map((name) => ({ name, savedAs: { name } })) ?? [],
});
