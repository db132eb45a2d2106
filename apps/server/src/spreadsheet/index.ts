import { extname } from 'node:path';
import type { FastifyReply } from 'fastify';
import { Piscina } from 'piscina';
import type { Sheet } from './write-workbook.ts';

export type { Cell, Sheet } from './write-workbook.ts';

// Spreadsheets are made on threads of their own, so that a large one delays no send.
const threads = new Piscina({
  // `.ts` in a checkout, `.js` in the installed package.
  filename: new URL(`spreadsheet-worker${extname(import.meta.filename)}`, import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
});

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
