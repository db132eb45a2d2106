import { ERRORS, type ErrorCode } from '@pickup/core/api-error';
import { NOTICE_TYPES, SKIP_REASONS } from '@pickup/core/runs/taps';
import * as z from 'zod';

/**
 * Why a send is a red row: the server's refusal, or else
 * - `no_connection`: the request did not get through;
 * - `unknown`: it left and no answer came, so the guardian may well have been told;
 * - `interrupted`: the app closed first, and the server lacks it.
 */
const Problem = z.enum([
  'no_connection',
  'unknown',
  'interrupted',
  ...(Object.keys(ERRORS) as ErrorCode[]),
]);
export type Problem = z.infer<typeof Problem>;

/** A tap that this phone still answers for, as it is stored there. */
export const PendingSend = z.object({
  localId: z.string(),
  routeId: z.string(),
  type: z.enum(NOTICE_TYPES),
  /** With names, so that a row can name a child who has since left the board. */
  students: z.array(z.object({ id: z.string(), name: z.string() })),
  receivedBy: z.string().optional(),
  tappedAt: z.number(),
  problem: Problem.nullable(),
  /** Children whom the server left out of a send that it took. */
  skipped: z.array(z.object({ studentId: z.string(), reason: z.enum(SKIP_REASONS).nullable() })),
});
export type PendingSend = z.infer<typeof PendingSend>;

export type Phase = 'cancellable' | 'queued' | 'sending' | 'recovering' | 'failed' | 'partlySent';

export type SendRow = PendingSend & { phase: Phase };

export const studentIdsOf = ({ students }: PendingSend): string[] => students.map(({ id }) => id);

export const isCancellable = ({ phase }: SendRow): boolean => phase === 'cancellable';

/** It will reach the server with no further tap. */
export const isUnderWay = ({ phase }: SendRow): boolean =>
  phase === 'cancellable' || phase === 'queued' || phase === 'sending';

export const needsAttention = ({ phase }: SendRow): boolean =>
  phase === 'failed' || phase === 'partlySent';
