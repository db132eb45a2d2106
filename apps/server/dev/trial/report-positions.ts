import { reportPosition } from '@pickup/core/contract/positions';
import { PACES } from '@pickup/core/points';
import type { Call } from '../../src/http/client.ts';
import type { Pace } from '../../src/replay/drive.ts';
import type { TimedFix } from '../../src/replay/script.ts';

/** Reports a place between each two fixes every second, as a watched phone would. */
export async function reportPositions(
  phone: Call,
  pace: Pace,
  tripId: string,
  fixes: readonly TimedFix[],
): Promise<void> {
  for (const [index, to] of fixes.entries()) {
    const from = fixes[index - 1] ?? to;
    for (let at = from.at + PACES.watched; at < to.at; at += PACES.watched) {
      await pace.until(at);
      const share = (at - from.at) / (to.at - from.at);
      const lat = from.lat + share * (to.lat - from.lat);
      const lng = from.lng + share * (to.lng - from.lng);
      const { state } = await phone(reportPosition, { params: { id: tripId }, body: { lat, lng } });
      if (state === 'ended') return;
    }
  }
}
