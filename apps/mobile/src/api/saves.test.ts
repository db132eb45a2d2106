import { SECOND } from '@pickup/core/seoul-time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { isSaving, refetchUnlessSaved, saving } from './saves';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  { save: 'succeeds', after: 100, fails: false, refetches: 0 },
  { save: 'fails', after: 100, fails: true, refetches: 1 },
  { save: 'is slow', after: 5 * SECOND, fails: false, refetches: 1 },
])(
  'word of changes during a save that $save brings $refetches refetches within a second',
  async ({ after, fails, refetches }) => {
    const refetch = vi.fn();
    const save = () =>
      new Promise((resolve, reject) => setTimeout(fails ? reject : resolve, after));
    void Promise.allSettled([saving(save)]);
    expect(isSaving()).toBe(true);

    refetchUnlessSaved(refetch);
    refetchUnlessSaved(refetch);
    await vi.advanceTimersByTimeAsync(SECOND);

    expect(refetch).toHaveBeenCalledTimes(refetches);
    await vi.runAllTimersAsync();
    expect(isSaving()).toBe(false);
  },
);
