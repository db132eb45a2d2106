// A browser takes far longer to make a card than to put another child's name on one. So an element
// belongs to a place in the list, and a search changes only who is in it.
import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Virtualizer, type VirtualizerHandle } from '@/shaken/virtua';
import type { RowListProps } from './row-list';
import { CARD_HEIGHT, DRAWN_AHEAD, END_ROOM, LIST_GUTTER, SHOWN_AT } from './sizes';

/** The list would otherwise ignore presses for a moment after every scroll. */
const CELL = { paddingInline: LIST_GUTTER, pointerEvents: 'auto' } as const;
/** Unlike `display: none`, this keeps the card's layout for when it is wanted again. */
const SPARE_CELL = { ...CELL, contentVisibility: 'hidden' } as const;
/** Spares make a short list up to this many rows, of which those in sight are kept. */
const LEAST_ROWS = CSS.supports('content-visibility', 'hidden') ? 20 : 0;
const FRAME = {
  flex: 1,
  overflow: 'hidden auto',
  overflowAnchor: 'none',
  contain: 'strict',
} as const;

interface PlaceProps {
  /** Null for a spare. */
  rowKey: string | null;
  spareHeight: number;
  typing: boolean;
  children: ReactNode;
}

/**
 * Only typing hands a place's elements on to another row. At any other time a finger or the focus
 * may be on them, and must not end up on another child.
 */
function Place({ rowKey, spareHeight, typing, children }: PlaceProps): ReactNode {
  const [held, setHeld] = useState({ rowKey, generation: 0 });
  if (held.rowKey !== rowKey) setHeld({ rowKey, generation: held.generation + (typing ? 0 : 1) });
  return (
    <div
      key={held.generation}
      style={rowKey === null ? { ...SPARE_CELL, height: spareHeight } : CELL}
    >
      {children}
    </div>
  );
}

export function RowList({
  ref,
  rows,
  renderRow,
  spare,
  typing,
  header,
  footer,
  onLoad,
}: RowListProps): ReactNode {
  const list = useRef<VirtualizerHandle>(null);
  const frame = useRef<HTMLDivElement>(null);
  const body = useRef<HTMLDivElement>(null);
  const loaded = useRef(false);
  // As tall as the cards, so that filling one seldom moves the rest.
  const [spareHeight, setSpareHeight] = useState(CARD_HEIGHT);
  const firstRow = header ? 1 : 0;
  useImperativeHandle(ref, () => ({
    edgesOf(index) {
      if (!list.current) return { top: Infinity, bottom: Infinity };
      const top = list.current.getItemOffset(firstRow + index) - list.current.scrollOffset;
      return { top, bottom: top + list.current.getItemSize(firstRow + index) };
    },
    height: () => list.current?.viewportSize ?? 0,
    scrollToRow(index) {
      if (!list.current) return;
      const room = list.current.viewportSize - list.current.getItemSize(firstRow + index);
      list.current.scrollToIndex(firstRow + index, { offset: -Math.max(0, room) * SHOWN_AT });
    },
    scrollBy: (distance) => list.current?.scrollBy(distance),
    scrollToTop() {
      if (list.current?.scrollOffset) list.current.scrollTo(0);
    },
  }));

  const spares = spare ? Math.max(0, LEAST_ROWS - rows.length) : 0;

  /** The footer follows the last true row, and the spares hang down behind it. */
  function endAboveSpares(): void {
    if (!body.current || !list.current) return;
    const end = list.current.getItemOffset(firstRow + rows.length);
    body.current.style.height = spares > 0 ? `${end}px` : '';
  }
  useLayoutEffect(endAboveSpares);

  function onResize(): void {
    if (!list.current?.viewportSize) return;
    endAboveSpares();
    const firstCard = rows.findIndex(({ card }) => card);
    if (!spare && firstCard >= 0) setSpareHeight(list.current.getItemSize(firstRow + firstCard));
    if (!loaded.current) onLoad();
    loaded.current = true;
  }

  const cardCount = (rows.findLast(({ card }) => card)?.ordinal ?? -1) + 1;
  const place = (key: string, rowKey: string | null, content: ReactNode): ReactElement => (
    <Place key={key} rowKey={rowKey} spareHeight={spareHeight} typing={typing}>
      {content}
    </Place>
  );

  function renderItem(index: number): ReactElement {
    if (index < 0) return place('header', 'header', header);
    const row = rows[index];
    if (!row) return place(`card ${cardCount + index - rows.length}`, null, spare);
    const kind = row.card ? 'card' : 'heading';
    return place(`${kind} ${row.ordinal}`, row.key, renderRow(row, index));
  }

  return (
    <div ref={frame} style={FRAME}>
      <div style={{ overflow: 'clip', paddingBottom: END_ROOM }}>
        <div ref={body}>
          <Virtualizer
            ref={list}
            scrollRef={frame}
            data={{ length: firstRow + rows.length + spares }}
            itemSize={CARD_HEIGHT}
            bufferSize={typing ? 0 : DRAWN_AHEAD}
            onResize={onResize}
          >
            {(_, index) => renderItem(index - firstRow)}
          </Virtualizer>
        </div>
        <div style={{ ...CELL, position: 'relative' }}>{footer}</div>
      </div>
    </div>
  );
}
