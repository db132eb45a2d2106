import { found } from '@pickup/core/api-error';
import type {
  FamilyChild,
  FamilyToday,
  FamilyView,
  TodaysRide,
} from '@pickup/core/contract/family';
import { stopsAway, watchOf } from '@pickup/core/families/watch';
import { seoulDay } from '@pickup/core/seoul-time';
import type { Family, Guardianship } from '../../access/family.ts';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { loadChildsDays, loadRidesToday, type RideToday } from '../runs/index.ts';
import { loadChoices } from './choices.ts';
import { loadClasses, otherClassesOn } from './requests.ts';
import { sightVan, surroundings } from './sight-van.ts';
import { selectSignIns, signInsOf } from './sign-ins.ts';
import { logViewing } from './viewings.ts';

/** Looks at each child within their own academy, whose access log records it. */
function viewEach<Seen>(
  { database, now }: Services,
  { signInId, children }: Family,
  look: (db: Db, child: Guardianship) => Promise<Seen>,
): Promise<Seen[]> {
  async function view(db: Db, child: Guardianship): Promise<Seen> {
    const { guardianId, studentId: subjectId } = child;
    await logViewing(
      db,
      { through: signInId, guardianId, subjectId, detail: 'family_page' },
      now(),
    );
    return look(db, child);
  }
  return Promise.all(
    children.map((child) =>
      database.withAcademy(child.academyId, (db) => view(db, child), 'snapshot'),
    ),
  );
}

export async function viewToday(services: Services, family: Family): Promise<FamilyToday> {
  const now = services.now();
  const around = surroundings(services);

  async function withVan(
    db: Db,
    { studentId, guardianId }: Guardianship,
    { board, rider, ride, events }: RideToday,
  ): Promise<TodaysRide> {
    const known = { ...ride, studentId, events };
    const van = await sightVan(db, services, studentId, watchOf(board, rider, now), [board]);
    if (typeof van === 'string') return { ...known, van: null, unseen: van };
    const viewing = { through: family.signInId, guardianId, subjectId: found(board.trip).id };
    await logViewing(db, { ...viewing, detail: 'position' }, now);
    return { ...known, van: { ...van, stopsAway: stopsAway(board, rider) }, unseen: null };
  }

  const rides = await viewEach(services, family, async (db, child) => {
    const own = await loadRidesToday(db, [child.studentId], now);
    return Promise.all(own.map((ride) => withVan(db, child, ride)));
  });
  return { ...around, rides: rides.flat() };
}

async function viewChild(db: Db, child: Guardianship, now: Date): Promise<FamilyChild> {
  const [coming, classes, choices, requests] = await Promise.all([
    loadChildsDays(db, child.studentId, now),
    loadClasses(db),
    loadChoices(db, child.guardianId),
    db
      .selectFrom('familyRequest')
      .selectAll()
      .where('studentId', '=', child.studentId)
      .where('day', '>=', seoulDay(now))
      .orderBy('createdAt')
      .execute(),
  ]);
  return {
    ...choices,
    id: child.studentId,
    name: child.studentName,
    academy: { name: child.academyName, phone: child.academyPhone },
    days: coming.days.map((day) => ({
      ...day,
      otherClasses: otherClassesOn(day, coming, classes),
    })),
    requests,
  };
}

export async function viewFamily(services: Services, family: Family): Promise<FamilyView> {
  const now = services.now();
  const [children, signIns] = await Promise.all([
    viewEach(services, family, (db, child) => viewChild(db, child, now)),
    selectSignIns(services.database.acrossAcademies, now).where(signInsOf(family)).execute(),
  ]);
  return {
    now: now.toISOString(),
    children,
    signIns: signIns.map((signIn) => ({ ...signIn, current: signIn.id === family.signInId })),
  };
}
