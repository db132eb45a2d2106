import { screensOnDemand } from '@/ui/on-demand';
import type * as Twin from './admin-screen';

/** A chaperone never loads any of them. */
export const adminScreen: typeof Twin.adminScreen = screensOnDemand(
  'admin-screens',
  () => import('./screens'),
);
