import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ListRow } from '../model/groups';
import type { RowListHandle } from './row-list';

interface ListScroll {
  /** Brings a child's card into sight once the list has it, or else the next visit. */
  show: (studentId?: string) => void;
  /** For the list's frame. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * The list scrolls for two reasons only: a press asked for something that is out of sight, or a
 * banner has come up over the card of the child it is about.
 */
export function useListScroll(
  listRef: RefObject<RowListHandle | null>,
  rows: readonly ListRow[],
  isNext: (row: ListRow) => boolean,
  keepInSight: readonly string[],
): ListScroll {
  const [wanted, setWanted] = useState<{ studentId?: string }>();
  const shown = useRef(wanted);
  const frameHeight = useRef(0);

  useEffect(() => {
    const list = listRef.current;
    if (!list || !wanted || wanted === shown.current) return;
    const isWanted = wanted.studentId ? ({ key }: ListRow) => key === wanted.studentId : isNext;
    const first = rows.findIndex(isWanted);
    if (first < 0 && wanted.studentId) return;
    shown.current = wanted;
    if (first < 0) return;
    const { bottom } = list.edgesOf(rows.findLastIndex(isWanted));
    if (list.edgesOf(first).top >= 0 && bottom <= list.height()) return;
    list.scrollToRow(first);
  });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const list = listRef.current;
    const heightBefore = frameHeight.current;
    frameHeight.current = layout.height;
    // A screen that another has covered has no height.
    if (!list || layout.height === 0 || layout.height >= heightBefore) return;
    const covered = rows
      .flatMap(({ key }, index) => (keepInSight.includes(key) ? list.edgesOf(index) : []))
      .find(({ top, bottom }) => top < heightBefore && bottom > layout.height);
    if (covered) list.scrollBy(Math.ceil(covered.bottom - layout.height));
  }

  return {
    onLayout,
    show: (studentId) => setWanted({ studentId }),
  };
}
