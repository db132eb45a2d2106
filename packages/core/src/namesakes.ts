/** A child, with whatever the caller knows that could tell them from another of their name. */
export interface Named {
  id: string;
  name: string;
  grade: string;
  stopName?: string;
  guardians?: readonly { phone: string }[];
}

const gradeOf = ({ grade }: Named): string => grade;
const stopOf = ({ stopName = '' }: Named): string => stopName;
const phoneEndOf = ({ guardians }: Named): string => guardians?.[0]?.phone.slice(-4) ?? '';

/**
 * For each child who shares a name, the first thing that tells them from every namesake: their
 * grade, else their stop, else the end of a guardian's number.
 */
export function namesakeMarks(students: readonly Named[]): Map<string, string> {
  const byName = new Map<string, Named[]>();
  for (const student of students) {
    byName.set(student.name, [...(byName.get(student.name) ?? []), student]);
  }
  const marks = new Map<string, string>();
  for (const namesakes of byName.values()) {
    if (namesakes.length === 1) continue;
    const markOf =
      [gradeOf, stopOf].find(
        (trait) => new Set(namesakes.map(trait).filter(Boolean)).size === namesakes.length,
      ) ?? phoneEndOf;
    for (const student of namesakes) marks.set(student.id, markOf(student));
  }
  return marks;
}

/** 김민준, or 김민준 (초3) where there are two. */
export function fullName(
  { id, name }: Pick<Named, 'id' | 'name'>,
  marks: ReadonlyMap<string, string>,
): string {
  const mark = marks.get(id);
  return mark ? `${name} (${mark})` : name;
}
