import { screensOnDemand } from '@/ui/on-demand';
import type * as Twin from './rare-screen';

/** Each is seen about once, and is of no use without the server. */
export const rareScreen: typeof Twin.rareScreen = screensOnDemand(
  'rare-screens',
  () => import('./rare-screens'),
);
