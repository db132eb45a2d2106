import { getSite } from '@pickup/core/contract/site';
import type { Feature } from '../../http/feature.ts';

export const site: Feature = (api, { settings, messageViewerUrl }) => {
  api.serve(getSite, () => ({
    tileUrl: settings.TILE_URL || null,
    tileAttribution: settings.TILE_ATTRIBUTION,
    messageViewerUrl,
  }));
};
