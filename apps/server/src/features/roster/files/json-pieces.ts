import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import type * as z from 'zod';

const ITEMS_PER_PIECE = 200;

type Shape = Record<string, z.ZodType>;

async function* piecesOfList(schema: z.ZodType, list: unknown[]): AsyncGenerator<string> {
  yield '[';
  for (let start = 0; start < list.length; start += ITEMS_PER_PIECE) {
    const items = schema.parse(list.slice(start, start + ITEMS_PER_PIECE));
    if (start > 0) yield ',';
    yield JSON.stringify(items).slice(1, -1);
    await nextLoopTurn();
  }
  yield ']';
}

async function* piecesOf(shape: Shape, answer: Record<string, unknown>): AsyncGenerator<string> {
  yield '{';
  for (const [place, [name, schema]] of Object.entries(shape).entries()) {
    const value = answer[name];
    if (place > 0) yield ',';
    yield `"${name}":`;
    if (Array.isArray(value)) yield* piecesOfList(schema, value);
    else yield JSON.stringify(schema.parse(value));
  }
  yield '}';
}

/**
 * An answer with long lists and no optional field, as JSON with the fields that its schema names.
 * Made in one go, it would hold up sends and be in memory several times over.
 */
export const jsonPieces = (shape: Shape, answer: Record<string, unknown>): Promise<Buffer[]> =>
  Array.fromAsync(piecesOf(shape, answer), (piece) => Buffer.from(piece));
