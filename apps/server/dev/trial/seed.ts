import { setTimeout as sleep } from 'node:timers/promises';
import { updateAcademy } from '@pickup/core/contract/academy';
import { putLinkSettings } from '@pickup/core/contract/guardian-link';
import { listRoutes } from '@pickup/core/contract/routes';
import { addDays, seoulDay, seoulMoment, type Day } from '@pickup/core/seoul-time';
import type { Site } from '../../src/cli/site.ts';
import { createAcademy } from '../../src/features/accounts/index.ts';
import type { Pace } from '../../src/replay/drive.ts';
import { hire, inventAccount } from '../../src/replay/invented-staff.ts';
import { startServer } from '../../src/server.ts';
import type { Services } from '../../src/services.ts';
import { createFakeDispatcher } from '../fake-dispatcher.ts';
import { actAs } from './act-as.ts';
import { driveRun } from './drive-run.ts';
import { ACADEMY, STAFF, VANS } from './hanbit.ts';
import { addClasses, addVan } from './timetable.ts';

export type Passwords = Record<'director' | 'chaperone', string>;

/** Stops and their times are learned from this many trips. */
const PAST_DAYS = 3;
const POLL_INTERVAL = 10;

async function liveThrough(day: Day, services: Services, pace: Pace): Promise<void> {
  const waiting = services.database.acrossAcademies
    .selectFrom('message')
    .select('id')
    .where('status', '=', 'queued');
  const phones = [STAFF.chaperone, STAFF.simulator].map((person) => actAs(services, person));
  const runs = await Promise.all(
    phones.map(async (phone) =>
      (await phone(listRoutes)).map(({ id, departureTime }) => ({
        phone,
        id,
        at: seoulMoment(day, departureTime ?? undefined).getTime(),
      })),
    ),
  );
  for (const { phone, id, at } of runs.flat().sort((a, b) => a.at - b.at)) {
    await pace.until(at);
    await driveRun(phone, pace, id);
    // A notice that was still waiting when the clock jumped on would be too late to send.
    while (await waiting.executeTakeFirst()) {
      await sleep(POLL_INTERVAL);
      // Time must pass here too, or a notice would wait for ever behind a retry that is nearly due.
      await pace.until(pace.now() + POLL_INTERVAL);
    }
  }
}

/** Invents the academy, and lives its last few days on a server whose clock runs ahead in jumps. */
export async function seed(site: Site): Promise<Passwords> {
  const today = seoulDay(Date.now());
  let clock = seoulMoment(addDays(today, -PAST_DAYS), '09:00').getTime();
  const pace: Pace = { now: () => clock, until: (moment) => void (clock = moment) };
  const { url, services, close } = await startServer({
    ...site,
    settings: { ...site.settings, PORT: 0 },
    dispatcher: createFakeDispatcher(),
    now: () => new Date(clock),
  });
  try {
    const { user, password } = await inventAccount(url, STAFF.director);
    await createAcademy(site.database, {
      name: ACADEMY.name,
      linkCode: user.linkCode,
      at: services.now(),
    });
    const director = actAs(services, STAFF.director);
    await director(updateAcademy, { body: { phone: ACADEMY.phone } });
    await director(putLinkSettings, { body: { approachMessages: true } });

    const chaperone = await hire(url, director, STAFF.chaperone);
    const simulator = await hire(url, director, STAFF.simulator);
    const classes = await addClasses(director, addDays(today, -PAST_DAYS));
    for (const van of VANS) {
      await addVan(director, van, (van.simulated ? simulator : chaperone).user.id, classes);
    }
    for (let ago = PAST_DAYS; ago > 0; ago--) {
      await liveThrough(addDays(today, -ago), services, pace);
    }
    return { director: password, chaperone: chaperone.password };
  } finally {
    await close();
    // Retention would take the step from this invented past to the real time for a fault of the clock.
    await site.database.acrossAcademies
      .updateTable('retentionClock')
      .set({ believed: null })
      .execute();
  }
}
