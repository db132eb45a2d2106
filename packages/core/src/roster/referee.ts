import type { Side } from '../contract/roster-files.ts';

/** Settles what both the app and a file have a word on, and keeps note of whose word held. */
export class Referee {
  readonly rulings = new Set<Side>();
  readonly #chosen: Side | undefined;

  constructor(chosen?: Side) {
    this.#chosen = chosen;
  }

  /** Unless the administrator has chosen, the later word holds: the app's, if the file only repeats itself. */
  appHolds(fileRepeatsItself: boolean): boolean {
    const side = this.#chosen ?? (fileRepeatsItself ? 'app' : 'file');
    this.rulings.add(side);
    return side === 'app';
  }

  /** Whether a text stays as the app has it, given what the file says now and said last time. */
  keeps(current: string, stated: string, remembered: string | null | undefined): boolean {
    if (stated === current) return true;
    const changedInApp = (remembered ?? current) !== current;
    return changedInApp && this.appHolds(stated === remembered);
  }
}
