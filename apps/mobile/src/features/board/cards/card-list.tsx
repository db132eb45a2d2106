import type { Board } from '@pickup/core/contract/board';
import { nameSearch } from '@pickup/core/search';
import { weekdayOf } from '@pickup/core/seoul-time';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useText } from '@/text';
import { SearchField } from '@/ui/search-field';
import { Empty } from '@/ui/states';
import type { Card } from '../model/cards';
import { isAboard } from '../model/foresee';
import { isAwaited, layOut } from '../model/lay-out';
import { boardText } from '../text';
import type { Place } from './route-line';
import { StopHeading, type Heading } from './stop-heading';
import { StudentCard, type CardActions } from './student-card';

/** A heading and a card, on average. */
const ROW_HEIGHT = 70;

type Item = { heading: Heading } | { card: Card; onLine: boolean };

/** The van is at the first stop where someone still has to get on or, going home, off. */
function placesOf({ route, day }: Board, cards: Card[]): Map<string, Place> {
  const { stops } = layOut(cards, route, weekdayOf(day));
  const isDue = (card: Card): boolean =>
    isAwaited(card) || (route.direction === 'from_academy' && isAboard(card));
  const due = stops.filter(({ students }) => students.some(isDue));
  return new Map(due.map(({ name }, index) => [name, index === 0 ? 'current' : 'ahead']));
}

interface CardListProps {
  board: Board;
  cards: Card[];
  ticked: readonly Card[];
  actions: CardActions;
  /** Scrolls away with the cards. */
  header: ReactElement | null;
}

/** Holds the search text, so that a keystroke redraws nothing but the list. */
export function CardList({ board, cards, ticked, actions, header }: CardListProps): ReactNode {
  const t = useText(boardText);
  const [typed, setTyped] = useState('');
  // While a name is being typed only the cards in sight are drawn; the rest wait for a scroll.
  const [scrolledAt, setScrolledAt] = useState('');
  const typing = useDeferredValue(typed) !== typed || (typed !== '' && typed !== scrolledAt);
  const screenful = Math.ceil(useWindowDimensions().height / ROW_HEIGHT) - 2;
  const list = useRef<FlashListRef<Item>>(null);
  const search = useMemo(() => nameSearch(cards), [cards]);
  const places = useMemo(() => placesOf(board, cards), [board, cards]);

  const items = useMemo(() => {
    const { stops, others } = layOut(search(typed), board.route, weekdayOf(board.day));
    const atStops = stops.flatMap(({ name, students }, index): Item[] => {
      // While a search hides part of a stop, "all" would be unclear.
      const awaited = typed ? undefined : students.filter(isAwaited);
      const heading = { name, awaited, first: index === 0, place: places.get(name) ?? 'passed' };
      return [{ heading }, ...students.map((card) => ({ card, onLine: true }))];
    });
    if (others.length === 0) return atStops;
    const offLine = others.map((card) => ({ card, onLine: false }));
    return [...atStops, { heading: { name: t.otherDays } }, ...offLine];
  }, [board, places, search, t, typed]);

  if (cards.length === 0) {
    return <Empty icon="people" title={t.noStudents} message={t.noStudentsAdvice} />;
  }
  return (
    <>
      <SearchField
        label={t.search}
        value={typed}
        testID="search"
        style={styles.search}
        onChange={(text) => {
          setTyped(text);
          if (list.current?.getAbsoluteLastScrollOffset())
            list.current.scrollToTop({ animated: false });
        }}
      />
      <FlashList
        ref={list}
        data={typing ? items.slice(0, screenful) : items}
        keyExtractor={(item) => ('card' in item ? item.card.id : item.heading.name)}
        getItemType={(item) => ('card' in item ? 'card' : 'heading')}
        renderItem={({ item }) =>
          'card' in item ? (
            <StudentCard {...item} ticked={ticked.includes(item.card)} actions={actions} />
          ) : (
            <StopHeading {...item.heading} onBoard={actions.board} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={typing ? 0 : 250}
        onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledAt(typed)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<Empty icon="search" title={t.noMatch} message={t.noMatchAdvice} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 8 },
  search: { marginHorizontal: 12, marginTop: 8 },
  // The last card can be scrolled clear of the countdowns.
  content: { paddingHorizontal: 12, paddingBottom: 200 },
});
