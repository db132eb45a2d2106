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
