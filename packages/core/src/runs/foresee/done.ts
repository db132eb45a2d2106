import type { Deed } from '../../contract/crew-log.ts';

/** An entry as its phone knows it. Whatever it gives rise to goes by its `localId` for now. */
export interface Done {
  localId: string;
  deed: Deed;
  madeAt: number;
}
