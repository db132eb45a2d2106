import { generalErrors } from '@pickup/core/errors/general';
import { pageErrors } from '@pickup/core/errors/guardian';

const REFUSALS = {
  ...pageErrors,
  bad_input: generalErrors.bad_input,
  rate_limited: generalErrors.rate_limited,
  internal: generalErrors.internal,
};

export type Refusal = keyof typeof REFUSALS;

/** The refusals that a guardian can meet, in one of the server's own two languages. */
export function refusalsIn(language: 'ko' | 'en'): Record<Refusal, string> {
  const entries = Object.entries(REFUSALS).map(([code, words]) => [code, words[language]]);
  return Object.fromEntries(entries) as Record<Refusal, string>;
}
