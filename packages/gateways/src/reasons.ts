import type { FailReason } from '@pickup/core/messages/fail-reasons';

/** Translates a gateway's codes. One that is not listed stays as it is, to be looked up by a person. */
export function reasonsOf(
  gateway: string,
  codes: Partial<Record<FailReason, string[]>>,
): (code: string | number) => string {
  const reasons = new Map(
    Object.entries(codes).flatMap(([reason, listed]) => listed.map((code) => [code, reason])),
  );
  return (code) => reasons.get(String(code)) ?? `${gateway} ${code}`;
}
