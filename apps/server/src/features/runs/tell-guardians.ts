import type { DayException } from '@pickup/core/contract/roster-entities';
import { partsWhere, wordsFor } from '@pickup/core/families/absence';
import type { MessageFacts, MessageVariables } from '@pickup/core/messages/compose';
import { queueMessages } from '../messages/index.ts';
import type { Act } from './act.ts';
import { loadChildsDays } from './childs-days.ts';

type Teller = Pick<Act, 'db' | 'services' | 'now'>;

/** Tells each of a child's guardians how the plan has changed. None of this can be muted. */
export async function tellGuardians(
  { db, services, now }: Teller,
  studentId: string,
  type: MessageFacts['type'],
  details: Omit<MessageVariables, 'academy' | 'student'>,
): Promise<void> {
  const guardians = await db
    .selectFrom('guardian')
    .innerJoin('student', 'student.id', 'studentId')
    .innerJoin('academy', 'academy.id', 'guardian.academyId')
    .select(['guardian.academyId', 'guardian.id as guardianId', 'guardian.phone as recipient'])
    .select(['academy.name as academy', 'student.name as student'])
    .where('studentId', '=', studentId)
    .where('removedAt', 'is', null)
    .execute();
  const drafts = guardians.map(({ academy, student, ...addressee }) => ({
    ...addressee,
    type,
    studentId,
    occurredAt: now,
    variables: { academy, student, ...details },
  }));
  await queueMessages(db, services, drafts);
}

/** Guardians were told of the absence that they reported, so they hear when staff have undone it. */
export async function tellOfUndoing(teller: Teller, removed: DayException): Promise<void> {
  const { source, studentId, routeId, fromDay, toDay } = removed;
  if (source !== 'guardian') return;
  const { days } = await loadChildsDays(teller.db, studentId, teller.now);
  const expectedAgain = partsWhere(
    days.filter(({ day }) => fromDay <= day && day <= toDay),
    (ride) => ride.standing === 'waiting' && (routeId ?? ride.routeId) === ride.routeId,
  );
  if (expectedAgain.length === 0) return;
  const details = { ...wordsFor(expectedAgain, days), guardian: '학원' };
  await tellGuardians(teller, studentId, 'absence_undone', details);
}
