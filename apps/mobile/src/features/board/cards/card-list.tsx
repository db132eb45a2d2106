import { nameSearch } from '@pickup/core/search';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/search-field';
import { Empty } from '@/ui/states';
import { useColors } from '@/ui/theme';
import type { BoardControls } from '../controls';
import type { Card } from '../model/cards';
import { groupsOf, rowsOf, type ListRow } from '../model/groups';
import { boardText } from '../text';
import type { RunView } from '../use-run-view';
import { GroupHeading } from './group-heading';
import { CARD_HEIGHT, StudentCard } from './student-card';
import { useListScroll } from './use-list-scroll';

export interface CardListHandle {
  show: BoardControls['show'];
  /** Brings back the whole list, with the child who was found still in sight. */
  endSearch: (studentId: string) => void;
}

interface CardListProps {
  ref: Ref<CardListHandle>;
  view: RunView;
  ticked: readonly Card[];
  /** The children whose cards no banner may cover. */
  keepInSight: readonly string[];
  controls: BoardControls;
  /** Scrolls away with the cards. */
  header: ReactElement | null;
}

const visitKeyOf = (row: ListRow | undefined): string | null =>
  row?.group.kind === 'visit' ? row.group.visit.key : null;

/** Holds the search text, so that a keystroke redraws nothing but the list. */
export function CardList({
  ref,
  view,
  ticked,
  keepInSight,
  controls,
  header,
}: CardListProps): ReactNode {
  const { board, cards, line, next } = view;
  const t = useText(boardText);
  const colors = useColors();
  const [typed, setTyped] = useState('');
  // While a name is being typed only the cards in sight are drawn; the rest wait for a scroll.
  const [scrolledAt, setScrolledAt] = useState('');
  const wasSearching = useDeferredValue(typed !== '');
  const typing = typed === '' ? wasSearching : typed !== scrolledAt;
  const [room, setRoom] = useState(useWindowDimensions().height);

  const search = useMemo(() => nameSearch(cards), [cards]);
  const groups = useMemo(() => groupsOf(board, cards, line), [board, cards, line]);
  const allRows = useMemo(() => rowsOf(groups), [groups]);
  const found = useMemo(
    () => (typed ? rowsOf(groups, new Set(search(typed))) : allRows),
    [allRows, groups, search, typed],
  );
  // One more than fits, so that the list can be scrolled.
  const rows = typing ? found.slice(0, Math.floor(room / CARD_HEIGHT) + 1) : found;

  const list = useRef<FlashListRef<ListRow>>(null);
  const isNext = (row: ListRow): boolean => visitKeyOf(row) === next?.key;
  const scroll = useListScroll(list, rows, isNext, keepInSight);
  function show(studentId?: string): void {
    setTyped('');
    Keyboard.dismiss();
    scroll.show(studentId);
  }
  useImperativeHandle(ref, () => ({
    show,
    endSearch(studentId) {
      if (typed) show(studentId);
    },
  }));

  function renderRow({ item: row, index }: { item: ListRow; index: number }): ReactElement {
    const { card, group } = row;
    if (card) {
      const onLine = isNext(row) ? 'next' : 'visit';
      const at = group.kind === 'visit' ? onLine : 'none';
      return <StudentCard card={card} at={at} ticked={ticked.includes(card)} controls={controls} />;
    }
    return (
      <GroupHeading
        group={group}
        opensVisit={visitKeyOf(rows[index - 1]) !== visitKeyOf(row)}
        first={index === 0}
        next={isNext(row)}
        onStep={typed ? undefined : controls.takeStep}
      />
    );
  }

  const empty =
    cards.length === 0 ? (
      <Empty icon="people" title={t.noStudents} message={t.noStudentsAdvice} />
    ) : (
      <Empty icon="search" title={t.noMatch} message={t.noMatchAdvice} />
    );
  const carry = (
    <Button
      kind={found.length === 0 ? 'secondary' : 'plain'}
      icon="plus"
      label={t.carry}
      onPress={() => controls.open({ kind: 'carry', name: typed })}
    />
  );
  return (
    <View style={[styles.frame, { borderColor: colors.line }]}>
      <SearchField
        label={t.search}
        value={typed}
        testID="search"
        style={styles.search}
        onChange={(text) => {
          setTyped(text);
          setRoom(scroll.frameHeight() || room);
          if (list.current?.getAbsoluteLastScrollOffset())
            list.current.scrollToTop({ animated: false });
        }}
      />
      <View
        testID="list"
        style={styles.list}
        onLayout={(event) => {
          scroll.onLayout(event);
          if (typed) setRoom(scroll.frameHeight() || room);
        }}
      >
        <FlashList
          ref={list}
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ card }) => (card ? 'card' : 'heading')}
          renderItem={renderRow}
          maintainVisibleContentPosition={{ disabled: true }}
          drawDistance={typing ? 0 : 250}
          onLoad={() => scroll.show(keepInSight[0])}
          onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledAt(typed)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          ListFooterComponent={rows.length === found.length ? carry : null}
          ListFooterComponentStyle={styles.carry}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderBottomWidth: 1 },
  search: { marginHorizontal: 12, marginTop: 4, marginBottom: 2 },
  list: { flex: 1 },
  carry: { paddingTop: 12, alignItems: 'center' },
  // With room to spare at its end, the list stays put when a banner below it goes.
  content: { paddingHorizontal: 12, paddingBottom: 200 },
});
