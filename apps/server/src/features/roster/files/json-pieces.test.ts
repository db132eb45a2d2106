import { expect, test } from 'vitest';
import * as z from 'zod';
import { jsonPieces } from './json-pieces.ts';

const Answer = z.object({
  title: z.string().nullable(),
  rows: z.array(z.object({ name: z.string() })),
});

test.for([0, 1, 200, 201, 450])('%i rows make the JSON that one piece would', async (length) => {
  const rows = Array.from({ length }, (_, row) => ({ name: `"김민준" ${row}`, unnamed: true }));
  const answer = { title: null, rows, unnamed: true };
  const pieces = await jsonPieces(Answer.shape, answer);
  expect(Buffer.concat(pieces).toString()).toBe(JSON.stringify(Answer.parse(answer)));
});
