import { found } from '@pickup/core/api-error';
import type { Course } from '@pickup/core/forecast/learn';
import { stopOfTap } from '@pickup/core/forecast/stops';
import type { ChildEvent } from '@pickup/core/runs/rider';
import { sql } from 'kysely';
import { compiledOnce, type Given } from '../../db/compiled-once.ts';
import type { Db } from '../../db/database.ts';
import { selectTogether, type SelectsOf } from '../../db/read-together.ts';
import type { Services } from '../../services.ts';
import { pathIn, pathSelects, type PathRows } from './read-path.ts';

type Tap = Pick<
  ChildEvent,
  'id' | 'type' | 'place' | 'occurredAt' | 'direction' | 'visitId' | 'stopName'
>;

export interface CourseRows extends PathRows {
  taps: Tap[];
}

/** For `selectTogether`; `courseIn` takes their rows. */
export const courseSelects = (
  tripId: Given<string>,
  after?: Given<number>,
): SelectsOf<CourseRows> => ({
  ...pathSelects(tripId, after),
  taps: sql`
    select student_id as id, type, place, occurred_at, direction, visit_id, stop_name
    from standing_event where trip_id = ${tripId} and type in ('boarding', 'alighting', 'arrival')
    order by occurred_at`,
});

export function courseIn(rows: CourseRows, services: Pick<Services, 'keyring'>): Course {
  const taps = rows.taps.flatMap((tap) => {
    const stop = stopOfTap(tap.type, tap.place, tap);
    return stop ? { stop, at: tap.occurredAt } : [];
  });
  return { fixes: pathIn(rows, services), taps };
}

const readCourseRows = compiledOnce<{ tripId: string }, CourseRows>((_, { tripId }) =>
  selectTogether(courseSelects(tripId)),
);

export async function readCourse(
  db: Db,
  services: Pick<Services, 'keyring'>,
  tripId: string,
): Promise<Course> {
  const [rows] = await readCourseRows(db, { tripId });
  return courseIn(found(rows), services);
}
