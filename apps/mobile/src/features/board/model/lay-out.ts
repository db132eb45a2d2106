import type { Rider } from '@pickup/core/contract/board';

export interface Layout<Child> {
  /** Today's children, by stop in driving order. */
  stops: { name: string; students: Child[] }[];
  /** Children of the route who ride on other weekdays. */
  others: Child[];
}

// An absent child keeps their place, and so does a boarded child of another day: no card moves.
function belongsToDay(student: Rider, weekday: number, routeId: string): boolean {
  return (
    student.rides.length === 0 ||
    student.rides.some(({ weekdays }) => weekdays.includes(weekday)) ||
    student.exceptions.some((each) => each.kind === 'other_ride' && each.routeId === routeId)
  );
}

export function layOut<Child extends Rider>(
  students: readonly Child[],
  route: { id: string; stops: string[] },
  weekday: number,
): Layout<Child> {
  const byStop = new Map(route.stops.map((name): [string, Child[]] => [name, []]));
  const others: Child[] = [];
  for (const student of students) {
    if (!belongsToDay(student, weekday, route.id)) others.push(student);
    else if (byStop.has(student.stopName)) byStop.get(student.stopName)?.push(student);
    else byStop.set(student.stopName, [student]);
  }
  const stops = Array.from(byStop, ([name, atStop]) => ({ name, students: atStop }));
  return { stops: stops.filter((stop) => stop.students.length > 0), others };
}

export const isAwaited = ({ expectedToday, status }: Rider): boolean =>
  expectedToday && status === 'waiting';

/**
 * For each child who shares a name, the first thing that tells them from every namesake: their
 * grade, else their stop, else the end of a guardian's number.
 */
export function namesakeMarks(students: readonly Rider[]): Map<string, string> {
  const byName = new Map<string, Rider[]>();
  for (const student of students) {
    byName.set(student.name, [...(byName.get(student.name) ?? []), student]);
  }
  const phoneEnd = ({ guardians }: Rider): string => guardians[0]?.phone.slice(-4) ?? '';
  const traits = [({ grade }: Rider) => grade, ({ stopName }: Rider) => stopName];
  const marks = new Map<string, string>();
  for (const namesakes of byName.values()) {
    if (namesakes.length === 1) continue;
    const markOf =
      traits.find(
        (trait) => new Set(namesakes.map(trait).filter(Boolean)).size === namesakes.length,
      ) ?? phoneEnd;
    for (const student of namesakes) marks.set(student.id, markOf(student));
  }
  return marks;
}

/** 김민준, or 김민준 (초3) where the route has two. */
export function fullName({ id, name }: Rider, marks: ReadonlyMap<string, string>): string {
  const mark = marks.get(id);
  return mark ? `${name} (${mark})` : name;
}
