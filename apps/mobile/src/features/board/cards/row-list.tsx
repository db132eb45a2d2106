import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { ListRow } from '../model/groups';
import { DRAWN_AHEAD, END_ROOM, LIST_GUTTER, SHOWN_AT } from './sizes';

export interface RowListHandle {
  /** Measured from the top of what is in sight. */
  edgesOf: (index: number) => { top: number; bottom: number };
  height: () => number;
  scrollToRow: (index: number) => void;
  scrollBy: (distance: number) => void;
  scrollToTop: () => void;
}

export interface RowListProps {
  ref: Ref<RowListHandle>;
  rows: readonly ListRow[];
  renderRow: (row: ListRow, index: number) => ReactElement;
  /** A card that nobody sees, for a browser to keep in the places that a search has emptied. */
  spare: ReactElement | undefined;
  /** While a name is being typed, only the rows in sight are drawn. */
  typing: boolean;
  header: ReactElement | null;
  footer: ReactElement;
  /** The first rows have been measured. */
  onLoad: () => void;
}

/** The board's rows, of which only those near the screen are drawn. */
export function RowList({
  ref,
  rows,
  renderRow,
  typing,
  header,
  footer,
  onLoad,
}: RowListProps): ReactNode {
  const list = useRef<FlashListRef<ListRow>>(null);
  const scrolled = (): number => list.current?.getAbsoluteLastScrollOffset() ?? 0;
  useImperativeHandle(ref, () => ({
    edgesOf(index) {
      const { y, height } = list.current?.getLayout(index) ?? { y: Infinity, height: 0 };
      const top = y + (list.current?.getFirstItemOffset() ?? 0) - scrolled();
      return { top, bottom: top + height };
    },
    height: () => list.current?.getWindowSize().height ?? 0,
    scrollToRow(index) {
      void list.current?.scrollToIndex({ index, viewPosition: SHOWN_AT, animated: false });
    },
    scrollBy(distance) {
      list.current?.scrollToOffset({ offset: scrolled() + distance, animated: false });
    },
    scrollToTop() {
      if (scrolled() > 0) list.current?.scrollToTop({ animated: false });
    },
  }));

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ card }) => (card ? 'card' : 'heading')}
      renderItem={({ item, index }) => renderRow(item, index)}
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={typing ? 0 : DRAWN_AHEAD}
      onLoad={onLoad}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_GUTTER, paddingBottom: END_ROOM },
});
