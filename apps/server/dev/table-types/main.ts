// Writes the table types afresh, from a throwaway database.
import { writeFile } from 'node:fs/promises';
import startTestPostgres, { freshDatabase } from '../../test/postgres.ts';
import { generateTableTypes, TABLES_FILE } from './generate.ts';

await using running = new AsyncDisposableStack();
running.defer(await startTestPostgres());
await writeFile(TABLES_FILE, await generateTableTypes(await freshDatabase()));
console.log(`Wrote ${TABLES_FILE}`);
