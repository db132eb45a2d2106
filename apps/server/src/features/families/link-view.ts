import { ABSENCE_DAYS } from '@pickup/core/contract/guardian-link';
import type { LinkView } from '@pickup/core/contract/link-view';
import { rideDays } from '@pickup/core/families/ride-days';
import type { Db } from '../../db/database.ts';
import type { Services } from '../../services.ts';
import { loadChildsDays } from '../runs/index.ts';
import { loadWishes } from './approach-wishes.ts';
import { describeBoarding, loadBoarding, watchOfBoarding } from './boarding.ts';
import type { Link } from './open-link.ts';
import { sightVan, surroundings } from './sight-van.ts';
import { logViewing } from './viewings.ts';

/** What the link shows now. */
export async function viewLink(
  db: Db,
  services: Services,
  link: Link,
  { refresh }: { refresh: boolean },
): Promise<LinkView> {
  const { messageId, guardianId, studentId } = link;
  const now = services.now();
  const around = surroundings(services);
  const [boarding, approach, { days, boards }] = await Promise.all([
    loadBoarding(db, link),
    loadWishes(db, guardianId),
    loadChildsDays(db, studentId, now, ABSENCE_DAYS),
  ]);
  const van = await sightVan(db, services, studentId, watchOfBoarding(boarding, now), boards);

  const detail = typeof van === 'string' ? '' : 'position';
  await logViewing(
    db,
    { through: messageId, guardianId, subjectId: boarding.tripId, detail, opening: !refresh },
    now,
  );

  return {
    ...around,
    van,
    approach,
    days: rideDays(days),
    academy: { name: link.academyName, phone: link.academyPhone },
    student: link.studentName,
    ride: describeBoarding(boarding, link),
  };
}
