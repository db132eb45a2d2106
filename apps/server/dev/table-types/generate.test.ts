import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { freshDatabase } from '../../test/postgres.ts';
import { generateTableTypes, TABLES_FILE } from './generate.ts';

test('the table types are those of the migrations', async () => {
  const generated = await generateTableTypes(await freshDatabase());
  expect(await readFile(TABLES_FILE, 'utf8'), 'Run `npm run tables`').toBe(generated);
});
