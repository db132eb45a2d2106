import type { Carrying } from '@pickup/core/contract/board';
import type { DeedOf } from '@pickup/core/contract/crew-log';
import { Id } from '@pickup/core/contract/fields';
import type { NoticeType } from '@pickup/core/runs/taps';
import { useMemo } from 'react';
import { crewLog } from '@/log';
import { perform, type Performed } from '@/log/perform';
import type { Card } from './model/cards';

/** All that a crew does on a run. No screen of the board sends any of it by another way. */
export interface CrewActions {
  tap: (type: NoticeType, cards: readonly Card[], receivedBy?: string) => void;
  withdraw: (card: Card, event: NonNullable<Card['statusEvent']>) => Promise<Performed>;
  carry: (child: Carrying) => Promise<Performed>;
  except: (card: Card, exception: DeedOf<'exception'>['exception']) => Promise<Performed>;
  undoException: (card: Card, exceptionId: string) => Promise<Performed>;
  depart: () => Promise<Performed>;
  checkBelts: (tripId: string) => Promise<Performed>;
  checkEmptyVan: (tripId: string) => Promise<Performed>;
  changeVan: (tripId: string, vehicleId: string) => Promise<Performed>;
  closeTrip: (tripId: string, children: DeedOf<'closure'>['children']) => Promise<Performed>;
}

const labelsOf = (...cards: Card[]): Record<string, string> =>
  Object.fromEntries(cards.map(({ id, label }) => [id, label]));

const actionsOn = (routeId: string): CrewActions => ({
  tap(type, cards, receivedBy) {
    const children = cards.map(({ id, name, direction, visitId }) => ({
      studentId: id,
      name,
      direction: direction ?? undefined,
      // A board that release 0.1.0 saved has no ids for its visits.
      visitId: Id.safeParse(visitId).data,
    }));
    void crewLog().add({ kind: 'tap', routeId, type, children, receivedBy }, labelsOf(...cards));
  },
  withdraw: (card, { id, type }) =>
    perform(
      { kind: 'correction', routeId, studentId: card.id, type, eventId: id || undefined },
      labelsOf(card),
    ),
  carry: (child) => perform({ kind: 'carrying', routeId, child }),
  except: (card, exception) => perform({ kind: 'exception', routeId, exception }, labelsOf(card)),
  undoException: (card, exceptionId) =>
    perform({ kind: 'exception_undone', routeId, exceptionId }, labelsOf(card)),
  depart: () => perform({ kind: 'departure', routeId }),
  checkBelts: (tripId) => perform({ kind: 'belts_check', routeId, tripId }),
  checkEmptyVan: (tripId) => perform({ kind: 'empty_van_check', routeId, tripId }),
  changeVan: (tripId, vehicleId) => perform({ kind: 'van_change', routeId, tripId, vehicleId }),
  closeTrip: (tripId, children) => perform({ kind: 'closure', routeId, tripId, children }),
});

export const useCrewActions = (routeId: string): CrewActions =>
  useMemo(() => actionsOn(routeId), [routeId]);
