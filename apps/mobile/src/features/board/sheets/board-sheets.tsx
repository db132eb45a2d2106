import type { ReactNode } from 'react';
import { AnnounceSheet } from '@/features/announcements';
import type { BoardControls } from '../controls';
import type { RunView } from '../use-run-view';
import { CarrySheet } from './carry-sheet';
import { ChangeVanSheet } from './change-van-sheet';
import { ChildSheets } from './child-sheets';
import { CloseTripSheet } from './close-trip-sheet';
import { HeadCountSheet } from './head-count-sheet';
import type { OpenSheet } from './open-sheet';
import { TripMenu } from './trip-menu';

interface BoardSheetsProps {
  sheet: OpenSheet;
  view: RunView;
  controls: BoardControls;
}

/** Shows the one sheet that is open. */
export function BoardSheets({ sheet, view, controls }: BoardSheetsProps): ReactNode {
  const { board, cards } = view;
  const onClose = (): void => controls.open(null);

  switch (sheet.kind) {
    case 'tripMenu':
      return <TripMenu view={view} onOpen={controls.open} onClose={onClose} />;
    case 'closeTrip':
      return (
        board.trip && (
          <CloseTripSheet routeId={board.route.id} trip={board.trip} onClose={onClose} />
        )
      );
    case 'changeVan':
      return <ChangeVanSheet view={view} onClose={onClose} />;
    case 'announce':
      return <AnnounceSheet today={board.day} routeId={board.route.id} onClose={onClose} />;
    case 'carry':
      return (
        <CarrySheet
          view={view}
          name={sheet.name}
          unmatchedId={sheet.unmatchedId}
          onCarried={controls.show}
          onClose={onClose}
        />
      );
    case 'headCount':
      return (
        <HeadCountSheet
          view={view}
          onCounted={(counted) => {
            onClose();
            controls.tap('arrival', counted);
          }}
          onClose={onClose}
        />
      );
    default: {
      const card = cards.find(({ id }) => id === sheet.studentId);
      return (
        card && (
          <ChildSheets kind={sheet.kind} card={card} route={board.route} controls={controls} />
        )
      );
    }
  }
}
