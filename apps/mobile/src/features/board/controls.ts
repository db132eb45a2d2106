import { useLayoutEffect, useMemo, useRef } from 'react';
import type { Card } from './model/cards';
import type { Step } from './model/steps';
import type { OpenSheet } from './sheets/open-sheet';
import type { CrewActions } from './use-crew-actions';

/** What the parts of the board can ask of it. */
export interface BoardControls {
  /** Sends a tap, after whatever must be asked first. */
  tap: CrewActions['tap'];
  takeStep: (step: Step) => void;
  tick: (card: Card) => void;
  open: (sheet: OpenSheet | null) => void;
  /** Brings a child's card into sight, or else the next visit. */
  show: (studentId?: string) => void;
}

/** The same object at every render, so that a card is redrawn only when its own child changes. */
export function useSteadyControls(controls: BoardControls): BoardControls {
  const latest = useRef(controls);
  useLayoutEffect(() => {
    latest.current = controls;
  });
  return useMemo(
    () => ({
      tap: (type, cards, receivedBy) => latest.current.tap(type, cards, receivedBy),
      takeStep: (step) => latest.current.takeStep(step),
      tick: (card) => latest.current.tick(card),
      open: (sheet) => latest.current.open(sheet),
      show: (studentId) => latest.current.show(studentId),
    }),
    [],
  );
}
