import { withoutGoneMark } from './enrolment.ts';
import { withoutWeekdays } from './weekdays-in-text.ts';

export interface NamedChild {
  name: string;
  weekdays: number[] | null;
  gone: boolean;
}

const BETWEEN_NAMES = / ?[,/·&+\n](?![^(]*\)) ?|(?<=[가-힣]{3}|\)) (?=[가-힣]{3})/;
const KOREAN_NAME = /^[가-힣]{2,4}$/;

function readChild(cell: string): NamedChild {
  const unmarked = withoutGoneMark(cell) || cell;
  const { text, weekdays } = unmarked.endsWith(')')
    ? withoutWeekdays(unmarked)
    : { text: unmarked, weekdays: null };
  return { name: text, weekdays, gone: unmarked !== cell };
}

/** The children in a cell, such as 한도윤(월수금), 문서하(퇴원) or the siblings 김민준/서아. */
export function childrenIn(cell: string): NamedChild[] {
  const children = cell.split(BETWEEN_NAMES).map(readChild);
  const eldest = children[0]?.name ?? '';
  // A foreign name has spaces too, but its parts do not begin alike.
  const onlySpaced = /^[가-힣 ]+$/.test(cell);
  const several = children.every(
    ({ name }) => KOREAN_NAME.test(name) && (!onlySpaced || name.startsWith(eldest.charAt(0))),
  );
  if (!several) return [readChild(cell)];

  const surname = eldest.slice(0, -2);
  return children.map((child) =>
    child.name.length === 2 && !child.name.startsWith(surname)
      ? { ...child, name: surname + child.name }
      : child,
  );
}
