// The stream also tells of this phone's own batches, whose answers have already said it all.
const REMEMBERED = 20;
let batchIds: string[] = [];

export function expectEcho(batchId: string): void {
  batchIds = [...batchIds, batchId].slice(-REMEMBERED);
}

export const isEcho = (batchId: string | undefined): boolean =>
  batchId !== undefined && batchIds.includes(batchId);
