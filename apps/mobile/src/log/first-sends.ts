// The taps that release 0.1.0 left on a phone.
import { isErrorCode } from '@pickup/core/api-error';
import { NOTICE_TYPES, SKIP_REASONS } from '@pickup/core/runs/taps';
import * as z from '@pickup/core/shaken/zod';
import type { LogEntry } from './entry';

const FirstSend = z.object({
  localId: z.string(),
  routeId: z.string(),
  type: z.enum(NOTICE_TYPES),
  students: z.array(z.object({ id: z.string(), name: z.string() })),
  tappedAt: z.number(),
  problem: z.string().nullable(),
  skipped: z.array(z.object({ studentId: z.string(), reason: z.enum(SKIP_REASONS).nullable() })),
});

function entryOf(send: z.infer<typeof FirstSend>): LogEntry {
  const { localId, routeId, type, students, problem } = send;
  const children = students.map(({ id, name }) => ({ studentId: id, name }));
  const entry: LogEntry = {
    localId,
    deed: { kind: 'tap', routeId, type, children },
    labels: Object.fromEntries(students.map(({ id, name }) => [id, name])),
    madeAt: send.tappedAt,
    // That release also said "no connection" when only the reply was lost.
    phase: 'unknown',
  };
  const refusal = problem && problem !== 'rate_limited' && isErrorCode(problem) ? problem : null;
  const skipped = send.skipped.flatMap(({ studentId, reason }) =>
    reason ? { studentId, reason } : [],
  );
  if (!refusal && skipped.length === 0) return entry;
  return { ...entry, phase: 'answered', outcome: { localId, refusal, skipped, madeId: null } };
}

export const FirstSends = z.array(FirstSend.transform(entryOf));
