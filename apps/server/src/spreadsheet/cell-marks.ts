import { utils, type WorkBook } from '@e965/xlsx';
import type { TextSheet } from '@pickup/core/roster/sheet/lay-out';
import { strFromU8, type Unzipped } from 'fflate';

type Marks = Pick<TextSheet, 'struck' | 'hidden'>;

const attribute = (tag: string, name: string): string =>
  new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? '';

const tagsIn = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(?:\\w+:)?${name} [^<>]*>`, 'g')) ?? [];

interface Styled extends WorkBook {
  Styles?: { Fonts?: { strike?: unknown }[]; CellXf?: { fontId?: number }[] };
}

/** `isStruck` tells of each cell format whether its font is struck through. */
function marksIn(xml: string, isStruck: readonly boolean[]): Marks {
  const struck: Marks['struck'] = new Map();
  for (const tag of isStruck.includes(true) ? tagsIn(xml, 'c') : []) {
    if (!isStruck[Number(attribute(tag, 's'))] || tag.endsWith('/>')) continue;
    const { r: row, c: column } = utils.decode_cell(attribute(tag, 'r'));
    struck.set(row, [...(struck.get(row) ?? []), column]);
  }

  // Rows that a filter hides are only out of view.
  const rows = xml.includes('filterColumn') ? [] : tagsIn(xml, 'row');
  const hidden = rows.filter((tag) => / hidden="(?:1|true)"/.test(tag));
  return { struck, hidden: new Set(hidden.map((tag) => Number(attribute(tag, 'r')) - 1)) };
}

/**
 * Gives what each sheet of an xlsx strikes out or hides. SheetJS reads the fonts, but does not tell
 * which cell has which, so the cells' tags are looked at here.
 */
export function markReader(book: Styled, parts: Unzipped): (index: number) => Marks {
  const textOf = (path: string): string => strFromU8(parts[path] ?? new Uint8Array());
  const sheetIds = tagsIn(textOf('xl/workbook.xml'), 'sheet').map((tag) => attribute(tag, 'r:id'));
  const paths = new Map(
    tagsIn(textOf('xl/_rels/workbook.xml.rels'), 'Relationship').map((tag) => [
      attribute(tag, 'Id'),
      attribute(tag, 'Target').replace(/^(?:\/xl\/)?/, 'xl/'),
    ]),
  );
  const { Fonts = [], CellXf = [] } = book.Styles ?? {};
  const isStruck = CellXf.map(({ fontId = 0 }) => Boolean(Fonts[fontId]?.strike));
  return (index) => marksIn(textOf(paths.get(sheetIds[index] ?? '') ?? ''), isStruck);
}
