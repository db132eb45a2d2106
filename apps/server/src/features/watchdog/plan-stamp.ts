import { sql, type RawBuilder } from 'kysely';

/** Text that changes when the row `route` is saved, or an exception for that day comes or goes. */
export const planStamp = (day: RawBuilder<unknown>): RawBuilder<string> => sql`concat_ws(' ',
  route.id, route.xmin, (
    select concat(count(*), max(created_at)) from day_exception
    where academy_id = route.academy_id and to_day >= ${day} and from_day <= ${day}))`;
