import { TARGET } from './theme';

/** A tap that comes this soon after another, and this near it, is the same press. */
export const DOUBLE_TAP = { millis: 500, reach: TARGET / 2 };
