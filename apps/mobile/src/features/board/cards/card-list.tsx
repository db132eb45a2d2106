import { SECOND } from '@pickup/core/seoul-time';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useText } from '@/text';
import { SearchField } from '@/ui/search-field';
import { useColors } from '@/ui/theme';
import { useSteady } from '@/ui/use-steady';
import type { BoardControls } from '../controls';
import type { Card } from '../model/cards';
import { groupCards, rowsOf, type ListRow } from '../model/groups';
import { boardText } from '../text';
import type { RunView } from '../use-run-view';
import { GroupHeading } from './group-heading';
import { ListFooter } from './list-footer';
import { RowList, type RowListHandle } from './row-list';
import { StudentCard } from './student-card';
import { useCardSearch } from './use-card-search';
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
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    const pause = setTimeout(() => setTyping(false), SECOND);
    return () => clearTimeout(pause);
  }, [typed, typing]);

  const groups = useMemo(() => groupCards(board, cards, line), [board, cards, line]);
  const search = useCardSearch(groups);
  const allRows = useMemo(() => rowsOf(groups), [groups]);
  const rows = useMemo(
    () => (typed ? rowsOf(groups, search(typed)) : allRows),
    [allRows, groups, search, typed],
  );

  const list = useRef<RowListHandle>(null);
  const isNext = (row: ListRow): boolean => visitKeyOf(row) === next?.key;
  const scroll = useListScroll(list, rows, isNext, keepInSight);
  function show(studentId?: string): void {
    setTyped('');
    setTyping(false);
    Keyboard.dismiss();
    scroll.show(studentId);
  }
  useImperativeHandle(ref, () => ({
    show,
    endSearch(studentId) {
      if (typed) show(studentId);
    },
  }));

  const { onType, onCarry } = useSteady({
    onType: (text: string) => {
      setTyped(text);
      setTyping(true);
      list.current?.scrollToTop();
    },
    onCarry: () => controls.open({ kind: 'carry', name: typed }),
  });

  function renderRow(row: ListRow, index: number): ReactElement {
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

  const anyCard = typed ? cards[0] : undefined;
  const spare = anyCard && (
    <StudentCard
      spare
      card={anyCard}
      at={anyCard.direction ? 'visit' : 'none'}
      ticked={false}
      controls={controls}
    />
  );
  return (
    <View style={[styles.frame, { borderColor: colors.line }]}>
      <SearchField
        label={t.search}
        value={typed}
        testID="search"
        style={styles.search}
        onChange={onType}
      />
      <View testID="list" style={styles.list} onLayout={scroll.onLayout}>
        <RowList
          ref={list}
          rows={rows}
          renderRow={renderRow}
          spare={spare}
          typing={typing}
          header={header}
          footer={
            <ListFooter
              hasStudents={cards.length > 0}
              hasRows={rows.length > 0}
              onCarry={onCarry}
            />
          }
          onLoad={() => scroll.show(keepInSight[0])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderBottomWidth: 1 },
  search: { marginHorizontal: 12, marginTop: 4, marginBottom: 2 },
  list: { flex: 1 },
});
