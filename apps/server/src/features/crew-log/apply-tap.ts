import { ApiError, type ErrorCode } from '@pickup/core/api-error';
import type { DeedOf } from '@pickup/core/contract/crew-log';
import type { SendResult } from '@pickup/core/contract/sends';
import { seoulDay } from '@pickup/core/seoul-time';
import { carry, commitSend, loadListedIds, type Act } from '../runs/index.ts';

const ignoring =
  (code: ErrorCode) =>
  (error: unknown): undefined => {
    if (!(error instanceof ApiError) || error.code !== code) throw error;
  };

/** They were on the run when they boarded, so they are carried as if their name had been typed. */
async function carryUnlisted(act: Act, { routeId, children }: DeedOf<'tap'>): Promise<void> {
  const listed = await loadListedIds(act.db, [routeId], seoulDay(act.now));
  for (const child of children.filter(({ studentId }) => !listed.includes(studentId))) {
    await carry(act, routeId, child).catch(ignoring('unknown_name'));
  }
}

/** A tap from the log may be older than the roster, so one child who has left it fails nobody else. */
export async function applyTap(
  act: Act,
  localId: string,
  tap: DeedOf<'tap'>,
  realId: (id: string) => string,
): Promise<SendResult> {
  const { routeId, type, receivedBy } = tap;
  const givenIds = new Map(tap.children.map(({ studentId }) => [realId(studentId), studentId]));
  const send = { localId, routeId, type, receivedBy, studentIds: [...givenIds.keys()], ageMs: 0 };

  let result = await commitSend(act, send).catch(ignoring('not_found'));
  if (!result) {
    const children = tap.children.map((it) => ({ ...it, studentId: realId(it.studentId) }));
    if (type === 'boarding') await carryUnlisted(act, { ...tap, children });
    result = await commitSend(act, { ...send, skipsUnlisted: true });
  }
  return {
    notices: result.notices,
    skipped: result.skipped.map(({ studentId, reason }) => ({
      studentId: givenIds.get(studentId) ?? studentId,
      reason,
    })),
  };
}
