import { ApiError } from '@pickup/core/api-error';
import { RateLimiterMemory } from 'rate-limiter-flexible';

/** Counts requests by key in this process, and refuses those past the limit. */
export function limitPerMinute(requests: number): (key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: Math.ceil(requests), duration: 60 });
  return async (key) => {
    await limiter.consume(key).catch(() => {
      throw new ApiError('rate_limited');
    });
  };
}
