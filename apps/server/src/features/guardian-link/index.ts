import type { ArrivalEstimate } from '@pickup/core/contract/arrival-estimate';
import type { Board } from '@pickup/core/contract/board';
import type { Db } from '../../db/database.ts';
import type { Feature } from '../../http/feature.ts';
import type { Services } from '../../services.ts';

export function estimateArrivals(
  _db: Db,
  _services: Services,
  _board: Board,
): Promise<Map<string, ArrivalEstimate>> {
  return Promise.resolve(new Map<string, ArrivalEstimate>());
}

export const guardianLink: Feature = () => undefined;
