import { lazy } from 'react';

/** Leaflet is fetched when a map is first shown, so that a chaperone never loads it. */
export const HostedMap = lazy(() => import('./leaflet-map'));
