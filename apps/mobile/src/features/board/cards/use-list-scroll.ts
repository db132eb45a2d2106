import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ListRow } from '../model/groups';

type List = FlashListRef<ListRow>;

interface ListScroll {
  /** Brings a child's card into sight once the list has it, or else the next visit. */
  show: (studentId?: string) => void;
  /** For the list's frame. */
  onLayout: (event: LayoutChangeEvent) => void;
  frameHeight: () => number;
}

/** A row's edges, measured from the top of what is in sight. */
function edgesOf(list: List, index: number): { top: number; bottom: number } {
  const { y, height } = list.getLayout(index) ?? { y: Infinity, height: 0 };
  const top = y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  return { top, bottom: top + height };
}

/**
 * The list scrolls for two reasons only: a press asked for something that is out of sight, or a
 * banner has come up over the card of the child it is about.
 */
export function useListScroll(
  listRef: RefObject<List | null>,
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
    const { bottom } = edgesOf(list, rows.findLastIndex(isWanted));
    if (edgesOf(list, first).top >= 0 && bottom <= list.getWindowSize().height) return;
    void list.scrollToIndex({ index: first, viewPosition: 0.25, animated: false });
  });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const list = listRef.current;
    const heightBefore = frameHeight.current;
    frameHeight.current = layout.height;
    // A screen that another has covered has no height.
    if (!list || layout.height === 0 || layout.height >= heightBefore) return;
    const covered = rows
      .flatMap(({ key }, index) => (keepInSight.includes(key) ? edgesOf(list, index) : []))
      .find(({ top, bottom }) => top < heightBefore && bottom > layout.height);
    if (!covered) return;
    const offset = list.getAbsoluteLastScrollOffset() + covered.bottom - layout.height;
    list.scrollToOffset({ offset: Math.ceil(offset), animated: false });
  }

  return {
    onLayout,
    frameHeight: () => frameHeight.current,
    show: (studentId) => setWanted({ studentId }),
  };
}
