import { stripVTControlCharacters } from 'node:util';
import type { Finished } from '../project.ts';

export interface Tally {
  passed: number;
  failed: number;
}

// The closing lines of Vitest and Jest, then of Playwright.
const SUMMARY = /^ *Tests:? +\d.*|^ +\d+ (passed|failed)\b/gm;

/** A test runner counts as its tests, and any other check as one. A failure is never zero. */
export function tally({ ok, output }: Finished): Tally {
  const summary = stripVTControlCharacters(output).match(SUMMARY)?.join() ?? '';
  const count = (pattern: RegExp): number => Number(pattern.exec(summary)?.[1] ?? 0);
  const passed = count(/(\d+) passed/);
  return ok ? { passed: passed || 1, failed: 0 } : { passed, failed: count(/(\d+) failed/) || 1 };
}
