import { getBoard } from '@pickup/core/contract/board';
import { reportPosition } from '@pickup/core/contract/positions';
import { uploadPoints } from '@pickup/core/contract/trips';
import { call } from '@/api/client';
import { academyStore } from '@/session';
import { deviceLocation } from '@/platform/location';
import { defineText, textNow } from '@/text';
import type { Shelf } from './durable';
import { Ledger } from './ledger';
import { createRecorder } from './recorder';

export { LONG_SILENCE, type Ledger } from './ledger';
export { wantsFixes } from './trip-machine';

const notificationText = defineText({
  ko: { title: '운행 경로 기록 중', body: '모든 학생이 내리면 기록이 끝납니다.' },
  en: { title: 'Recording the trip', body: 'It stops when every child has alighted.' },
});

export const shelf: Shelf<Ledger> = {
  read: async () => Ledger.safeParse(await academyStore.get('recording')).data ?? null,
  write: (ledger) => academyStore.set('recording', ledger),
};

export const recorder = createRecorder({
  shelf,
  server: {
    latestTrip: async (id) => (await call(getBoard, { params: { id } })).trip,
    upload(id, points) {
      const body = { sentAt: new Date().toISOString(), points };
      return call(uploadPoints, { params: { id }, body });
    },
    report(id, { timestamp, lat, lng, accuracy }) {
      // Digits finer than a hand's breadth would only be traffic.
      const body = {
        lat: Number(lat.toFixed(6)),
        lng: Number(lng.toFixed(6)),
        accuracy: accuracy && Math.round(accuracy),
        ageMs: Math.max(0, Math.round(Date.now() - timestamp)),
      };
      return call(reportPosition, { params: { id }, body });
    },
  },
  updates: {
    start: () => deviceLocation.start(textNow(notificationText)),
    stop: deviceLocation.stop,
    quicken: deviceLocation.quicken,
  },
});
