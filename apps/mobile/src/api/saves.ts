// The stream also tells of this device's own saves, often before they are answered. All is fetched
// again once they are, so fetching it at the stream's word as well would only double the wait.
import { SECOND } from '@pickup/core/seoul-time';

/** The word may be of somebody else's change, and the save may be slow or fail. */
const LONGEST_DELAY = SECOND;

let savesUnderWay = 0;
let delayed: ReturnType<typeof setTimeout> | undefined;

export const isSaving = (): boolean => savesUnderWay > 0;

/** Runs `refetch` shortly, unless a save succeeds first. */
export function refetchUnlessSaved(refetch: () => void): void {
  delayed ??= setTimeout(() => {
    delayed = undefined;
    refetch();
  }, LONGEST_DELAY);
}

/** Its caller must fetch everything again when it succeeds. */
export async function saving<Result>(save: () => Promise<Result>): Promise<Result> {
  savesUnderWay++;
  const result = await save().finally(() => savesUnderWay--);
  clearTimeout(delayed);
  delayed = undefined;
  return result;
}
