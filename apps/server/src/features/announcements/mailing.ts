import type { Mailing } from '@pickup/core/contract/announcements';
import type { Student } from '@pickup/core/contract/roster-entities';
import type { MessageVariables } from '@pickup/core/messages/compose';
import { composeShared, groupsThatShare } from '@pickup/core/messages/share';
import { narrowUnsentNews, queueMessages, type MessageDraft } from '../messages/index.ts';
import type { Act } from '../runs/index.ts';

/** What one child's guardians are to be told. */
export interface ChildNews {
  child: Pick<Student, 'id' | 'name' | 'guardians'>;
  routeId: string | null;
  variables: Omit<MessageVariables, 'academy' | 'student'>;
}

/** No choice of notices mutes these: a family that missed one would wait for a van that is not coming. */
export async function draftsOf(
  { db, caller, now }: Act,
  localId: string,
  news: readonly ChildNews[],
): Promise<MessageDraft[]> {
  const academy = await db.selectFrom('academy').select('name').executeTakeFirstOrThrow();
  return news.flatMap(({ child, routeId, variables }) =>
    child.guardians.map((guardian): MessageDraft => ({
      type: 'announcement',
      localId,
      routeId,
      academyId: caller.academyId,
      createdBy: caller.id,
      occurredAt: now,
      studentId: child.id,
      guardianId: guardian.id,
      recipient: guardian.phone,
      variables: { ...variables, academy: academy.name, student: child.name },
    })),
  );
}

export function mailingOf(drafts: readonly MessageDraft[]): Mailing {
  const groups = groupsThatShare(drafts);
  return {
    children: new Set(drafts.map(({ studentId }) => studentId)).size,
    messages: groups.length,
    example: groups[0] ? composeShared(groups[0]).text : null,
  };
}

/** Queues siblings side by side, so that the worker takes them up together. */
export async function mail(
  { db, services }: Act,
  drafts: readonly MessageDraft[],
): Promise<Mailing> {
  await narrowUnsentNews(db, drafts);
  await queueMessages(db, services, groupsThatShare(drafts).flat());
  return mailingOf(drafts);
}
