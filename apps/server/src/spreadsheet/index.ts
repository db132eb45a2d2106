import { extname } from 'node:path';
import { ApiError } from '@pickup/core/api-error';
import { MEGABYTE } from '@pickup/core/contract/spreadsheet';
import type { TextSheet } from '@pickup/core/roster/sheet/lay-out';
import type { FastifyReply } from 'fastify';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { freeMemory } from './free-memory.ts';
import type { Reading } from './read-workbook.ts';
import type { Sheet } from './write-workbook.ts';

export type { Cell, Sheet } from './write-workbook.ts';

// Spreadsheets are read and made on threads of their own, so that a large one delays no send.
const THREADS = {
  // `.ts` in a checkout, `.js` in the installed package.
  filename: new URL(`spreadsheet-worker${extname(import.meta.filename)}`, import.meta.url).href,
  minThreads: 0,
  idleTimeout: 60_000,
};

const writers = new Piscina({
  ...THREADS,
  maxThreads: 2,
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
});

// A file's cells can be counted only once it is parsed. This heap bounds the parsing, in any format.
const newReader = (): Piscina =>
  new Piscina({
    ...THREADS,
    maxThreads: 1,
    resourceLimits: { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 16 },
  });
let reader = newReader();
// Piscina would queue files too, but a file's time to be read would run out while it waited.
const inTurn = pLimit(1);

const MAX_READING_MILLIS = 20_000;

export function readWorkbook(bytes: Uint8Array): Promise<TextSheet[]> {
  const isLarge = bytes.length > MEGABYTE;
  return inTurn(async () => {
    if (isLarge) await freeMemory();
    try {
      return await readOnThread(bytes);
    } finally {
      if (isLarge) await replaceReader();
    }
  });
}

/** An idle thread would keep the memory that a large file took, just when the import needs more. */
async function replaceReader(): Promise<void> {
  await reader.destroy();
  reader = newReader();
}

async function readOnThread(bytes: Uint8Array): Promise<TextSheet[]> {
  const signal = AbortSignal.timeout(MAX_READING_MILLIS);
  const reading = (await reader
    .run(bytes, { name: 'readWorkbook', signal })
    .catch((error: unknown) => {
      const exhausted =
        signal.aborted || (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw exhausted ? new ApiError('file_too_large') : error;
    })) as Reading;
  if ('refusal' in reading) throw new ApiError(reading.refusal);
  return reading.sheets;
}

async function writeWorkbook(sheets: readonly Sheet[]): Promise<Buffer> {
  return Buffer.from((await writers.run(sheets, { name: 'writeWorkbook' })) as Uint8Array);
}

/** The answer of an endpoint that produces `XLSX_TYPE`, saved as `<name>.xlsx`. */
export async function downloadWorkbook(
  reply: FastifyReply,
  name: string,
  sheets: readonly Sheet[],
): Promise<Buffer> {
  const workbook = await writeWorkbook(sheets);
  const fileName = encodeURIComponent(`${name.replace(/[^\p{L}\p{N}_~-]+/gu, '-')}.xlsx`);
  reply.header('content-disposition', `attachment; filename*=UTF-8''${fileName}`);
  return workbook;
}
