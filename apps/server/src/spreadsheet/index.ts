import { extname } from 'node:path';
import { ApiError } from '@pickup/core/api-error';
import type { FastifyReply } from 'fastify';
import { Piscina } from 'piscina';
import type { Reading, TextSheet } from './read-workbook.ts';
import type { Sheet } from './write-workbook.ts';

export type { TextSheet };
export type { Cell, Sheet } from './write-workbook.ts';

// Spreadsheets are read and made on threads of their own, so that a large one delays no send.
const threads = new Piscina({
  // `.ts` in a checkout, `.js` in the installed package.
  filename: new URL(`spreadsheet-worker${extname(import.meta.filename)}`, import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
});

const MAX_READING_MILLIS = 20_000;

export async function readWorkbook(bytes: Uint8Array): Promise<TextSheet[]> {
  const signal = AbortSignal.timeout(MAX_READING_MILLIS);
  const reading = (await threads
    .run(bytes, { name: 'readWorkbook', signal })
    .catch((error: unknown) => {
      const exhausted =
        signal.aborted || (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw exhausted ? new ApiError('file_too_large') : error;
    })) as Reading;
  if ('refusal' in reading) throw new ApiError(reading.refusal);
  return reading.sheets;
}

export async function writeWorkbook(sheets: readonly Sheet[]): Promise<Buffer> {
  return Buffer.from((await threads.run(sheets, { name: 'writeWorkbook' })) as Uint8Array);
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
