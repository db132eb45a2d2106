import { carryChild, type Carrying } from '@pickup/core/contract/board';
import type { Answer } from '@pickup/core/contract/endpoint';
import { confirmBelts, confirmEmptyVan } from '@pickup/core/contract/safety';
import { closeTrip, withdrawEvent } from '@pickup/core/contract/sends';
import { changeVan, startTrip } from '@pickup/core/contract/trips';
import type { NoticeType } from '@pickup/core/runs/taps';
import { useMemo } from 'react';
import { change } from '@/api/queries';
import { newId } from '@/platform/ids';
import { recorder } from '@/recording';
import type { Card } from './model/cards';
import { ports } from './sends/ports';
import { sendQueue } from './sends/use-sends';

/** All that a crew does on a run. No screen of the board sends any of it by another way. */
export interface CrewActions {
  tap: (type: NoticeType, cards: readonly Card[], receivedBy?: string) => void;
  withdraw: (eventId: string) => Promise<unknown>;
  carry: (wish: Carrying) => Promise<Answer<typeof carryChild>>;
  depart: () => Promise<unknown>;
  checkBelts: (tripId: string) => Promise<unknown>;
  checkEmptyVan: (tripId: string) => Promise<unknown>;
  changeVan: (tripId: string, vehicleId: string) => Promise<unknown>;
  closeTrip: (
    tripId: string,
    children: { studentId: string; reason: string }[],
  ) => Promise<unknown>;
}

/** Has this phone record whatever trip the request starts. */
async function startRecorded(
  routeId: string,
  request: (localId: string) => Promise<unknown>,
): Promise<void> {
  const localId = newId();
  recorder.startTapped({ localId, routeId });
  try {
    await request(localId);
    recorder.startSent(localId);
  } catch (error) {
    // After a lost answer the recorder asks the server whether the trip began.
    if (ports.problemOf(error) === 'unknown') recorder.startSent(localId);
    else recorder.startDropped(localId);
    throw error;
  }
}

const actionsOn = (routeId: string): CrewActions => ({
  tap(type, cards, receivedBy) {
    const students = cards.map(({ id, label }) => ({ id, name: label }));
    sendQueue().tap({ localId: newId(), routeId, type, students, receivedBy });
  },
  withdraw: (id) => change(withdrawEvent, { params: { id } }),
  carry: (body) => change(carryChild, { params: { id: routeId }, body }),
  depart: () =>
    startRecorded(routeId, (localId) => change(startTrip, { body: { localId, routeId } })),
  checkBelts: (id) => change(confirmBelts, { params: { id } }),
  checkEmptyVan: (id) => change(confirmEmptyVan, { params: { id } }),
  changeVan: (id, vehicleId) =>
    startRecorded(routeId, (localId) =>
      change(changeVan, { params: { id }, body: { localId, vehicleId } }),
    ),
  closeTrip: (id, children) => change(closeTrip, { params: { id }, body: { children } }),
});

export const useCrewActions = (routeId: string): CrewActions =>
  useMemo(() => actionsOn(routeId), [routeId]);
