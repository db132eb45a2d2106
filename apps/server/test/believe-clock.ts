import type { TestServer } from './server.ts';

/** As if the server had run until the clock's present time, with no jump. */
export async function believeClock({ db, clock }: Pick<TestServer, 'db' | 'clock'>) {
  await db.updateTable('retentionClock').set({ believed: clock.now().toISOString() }).execute();
}
