import type { Direction } from '../../contract/roster-entities.ts';

export const DIRECTION_WORDS: Record<Direction, string> = {
  to_academy: '등원',
  from_academy: '하원',
};

/** The direction that a text names; null for neither or both. */
export function directionIn(text: string): Direction | null {
  const to = /등[·/]?하?원|pick-?up/i.test(text);
  const from = /하원|drop-?off/i.test(text);
  if (to === from) return null;
  return to ? 'to_academy' : 'from_academy';
}

export const VAN = /(?:\d+|[a-z]) ?호차|\d+ ?번 ?(?:차량?|버스)|\b(?:van|bus) ?\d+/i;

export const vanIn = (text: string): string | undefined => VAN.exec(text)?.[0];

/** Under 호차, people write 1 or 1호. */
export const fullVanName = (cell: string): string => cell.replace(/^(\d{1,2}) ?호?$/, '$1호차');
