import { sql, type RawBuilder } from 'kysely';

/**
 * Text that changes with the row `route`, and with any exception to its run or a child's day.
 * No column in here is called `day`, so the caller may pass its own.
 */
export const planStamp = (day: RawBuilder<unknown>): RawBuilder<string> => sql`concat_ws(' ',
  route.id, route.xmin, (
    select saved from (select academy_id, route_id, day as run_day, xmin as saved from run_exception) own
    where (own.academy_id, own.route_id, run_day) = (route.academy_id, route.id, ${day})), (
    select concat(count(*), max(created_at)) from day_exception
    where academy_id = route.academy_id and to_day >= ${day} and from_day <= ${day}))`;
