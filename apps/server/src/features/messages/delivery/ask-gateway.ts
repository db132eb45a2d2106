import type { Outcome } from '@pickup/core/dispatcher';
import { SECOND } from '@pickup/core/seoul-time';
import type { Logger } from 'pino';
import * as z from 'zod';

const CALL_LIMIT = 30 * SECOND;

// Outcomes are stored many to a statement, so one that PostgreSQL refuses would hold up the rest.
const storable = (maxLength: number): z.ZodType<string | undefined> =>
  z
    .string()
    .nullish()
    .transform((text) => text?.slice(0, maxLength).replaceAll('\0', '').toWellFormed());

const Answer = z
  .object({
    result: z.enum(['kakao', 'sms', 'lms', 'call', 'call_answered', 'push', 'failed', 'accepted']),
    reason: storable(200).optional(),
    receipt: storable(2000).optional(),
    parts: z.array(z.int()).optional(),
  })
  .nullish();

/** Makes one call to the dispatcher. Undefined when it throws, hangs or answers nonsense. */
export async function askGateway(
  log: Logger,
  call: () => Promise<Outcome | null> | undefined,
): Promise<Outcome | null | undefined> {
  const { promise: timeUp, reject } = Promise.withResolvers<never>();
  const timer = setTimeout(() => reject(new Error('No answer in time')), CALL_LIMIT).unref();
  try {
    return Answer.parse(await Promise.race([call(), timeUp]));
  } catch (err) {
    log.warn({ err }, 'a call to the message gateway failed');
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}
