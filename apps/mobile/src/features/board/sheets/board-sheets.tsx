import type { NoticeType } from '@pickup/core/runs/taps';
import type { Board } from '@pickup/core/contract/board';
import type { DayException } from '@pickup/core/contract/roster-entities';
import { formatMobile } from '@pickup/core/phone';
import { seoulTime } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { CallSheet } from '@/features/calls';
import { ExceptionSheet } from '@/features/exceptions';
import { failureText } from '@/features/notices';
import { Banner } from '@/ui/banner';
import type { Card } from '../model/cards';
import { isAboard } from '../model/foresee';
import type { Taps } from '../use-taps';
import { CardMenu } from './card-menu';
import { CloseTripSheet } from './close-trip-sheet';
import { HeadCountSheet } from './head-count-sheet';
import { TripMenu } from './trip-menu';

interface ChildSheet {
  kind: 'menu' | 'call' | DayException['kind'];
  studentId: string;
}

export type OpenSheet = ChildSheet | { kind: 'tripMenu' | 'closeTrip' | 'headCount' };

interface BoardSheetsProps {
  sheet: OpenSheet;
  board: Board;
  cards: Card[];
  heads: readonly { id: string }[];
  send: Taps['send'];
  onChange: (sheet: OpenSheet | null) => void;
}

/** Shows the one sheet that is open. */
export function BoardSheets({
  sheet,
  board,
  cards,
  heads,
  send,
  onChange,
}: BoardSheetsProps): ReactNode {
  const onClose = (): void => onChange(null);
  function closeAndSend(type: NoticeType, tapped: Card[]): void {
    onClose();
    send(type, tapped);
  }

  switch (sheet.kind) {
    case 'tripMenu':
      return (
        <TripMenu
          trip={board.trip}
          onCloseTrip={() => onChange({ kind: 'closeTrip' })}
          onClose={onClose}
        />
      );
    case 'closeTrip': {
      if (board.trip?.state !== 'active') return null;
      const aboard = cards.filter(isAboard);
      return (
        <CloseTripSheet
          key={aboard.map(({ id }) => id).join()}
          trip={board.trip}
          {...{ aboard, onClose }}
        />
      );
    }
    case 'headCount': {
      const counted = cards.filter((card) => heads.some(({ id }) => id === card.id));
      return (
        <HeadCountSheet
          heads={counted}
          onCounted={() => closeAndSend('arrival', counted)}
          onClose={onClose}
        />
      );
    }
  }

  const card = cards.find(({ id }) => id === sheet.studentId);
  if (!card) return null;
  const open = (kind: ChildSheet['kind']): void => onChange({ kind, studentId: card.id });
  switch (sheet.kind) {
    case 'menu':
      return (
        <CardMenu
          card={card}
          onSend={(type) => closeAndSend(type, [card])}
          onException={open}
          onClose={onClose}
        />
      );
    case 'call':
      return (
        <CallSheet student={{ ...card, name: card.label }} onClose={onClose}>
          {card.failedNotices.map(({ id, occurredAt, recipient, failReason }) => (
            <Banner
              key={id}
              tone="danger"
              title={`${seoulTime(occurredAt)} · ${formatMobile(recipient)}`}
              message={failureText({ failReason })}
            />
          ))}
        </CallSheet>
      );
    default:
      return (
        <ExceptionSheet
          kind={sheet.kind}
          student={card}
          route={board.route}
          onClose={onClose}
          onSaved={sheet.kind === 'no_show' ? () => open('call') : undefined}
        />
      );
  }
}
