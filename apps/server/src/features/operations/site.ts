import { getSite } from '@pickup/core/contract/site';
import { TILE_PATH } from '@pickup/core/tiles';
import type { Feature } from '../../http/feature.ts';

export const site: Feature = (api, { settings, publicUrl, messageViewerUrl }) => {
  api.serve(getSite, () => ({
    tileUrl: settings.TILE_URL ? publicUrl() + TILE_PATH : null,
    tileAttribution: settings.TILE_ATTRIBUTION,
    messageViewerUrl,
    operator: { name: settings.OPERATOR_NAME ?? null, contact: settings.OPERATOR_CONTACT ?? null },
    retentionDays: {
      paths: settings.PATH_RETENTION_DAYS,
      deletedStudents: settings.DELETED_STUDENT_RETENTION_DAYS,
    },
  }));
};
