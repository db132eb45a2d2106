import type { Route } from '@pickup/core/contract/roster-entities';
import { formatMobile } from '@pickup/core/phone';
import type { NoticeType } from '@pickup/core/runs/taps';
import { seoulTime } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { CallSheet } from '@/features/calls';
import { ExceptionSheet } from '@/features/exceptions';
import { failureText } from '@/features/notices';
import { Banner } from '@/ui/banner';
import type { BoardControls } from '../controls';
import type { Card } from '../model/cards';
import { useCrewActions } from '../use-crew-actions';
import { CardMenu } from './card-menu';
import { HandoverSheet } from './handover-sheet';
import type { ChildSheet } from './open-sheet';

interface ChildSheetsProps {
  kind: ChildSheet['kind'];
  card: Card;
  route: Route;
  controls: BoardControls;
}

export function ChildSheets({ kind, card, route, controls }: ChildSheetsProps): ReactNode {
  const crew = useCrewActions(route.id);
  const onClose = (): void => controls.open(null);
  function closeAndTap(type: NoticeType, receivedBy?: string): void {
    onClose();
    controls.tap(type, [card], receivedBy);
  }

  switch (kind) {
    case 'menu':
      return (
        <CardMenu
          card={card}
          routeId={route.id}
          onTap={closeAndTap}
          onOpen={(other) => controls.open({ kind: other, studentId: card.id })}
          onClose={onClose}
        />
      );
    case 'handover':
      return (
        <HandoverSheet
          card={card}
          onReceived={(receivedBy) => closeAndTap('alighting', receivedBy)}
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
          kind={kind}
          student={card}
          route={route}
          onSave={(exception) => crew.except(card, exception)}
          onClose={onClose}
        />
      );
  }
}
