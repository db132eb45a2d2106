import { DEFAULT_ALERT_TIMES, type AlertTimes } from '@pickup/core/contract/alerts';
import {
  getLadder,
  LadderSettings,
  setLadder,
  type SavedLadder,
} from '@pickup/core/contract/ladder';
import { DEFAULT_RUNG_TIMES } from '@pickup/core/watchdog/ladder';
import type { Feature } from '../../../http/feature.ts';
import { requireVersion, withVersion } from '../../../http/version.ts';
import { lockAlertSetting } from '../alert-times.ts';

export interface StoredSetting {
  times?: Partial<AlertTimes> | null;
  rungs?: Partial<LadderSettings> | null;
}

export const ladderSettingsOf = ({ times, rungs }: StoredSetting = {}): LadderSettings => ({
  ...DEFAULT_RUNG_TIMES,
  emergencyContact: null,
  ...rungs,
  escalation: times?.escalation ?? DEFAULT_ALERT_TIMES.escalation,
});

export const serveLadderSettings: Feature = (api, { dispatcher, pusher }) => {
  const saved = (setting?: StoredSetting): SavedLadder => ({
    ...withVersion(LadderSettings, ladderSettingsOf(setting)),
    canCall: dispatcher.voice !== undefined,
    canPush: pusher !== null,
  });

  api.serve(getLadder, ({ inAcademy }) =>
    inAcademy((db) => db.selectFrom('alertSetting').selectAll().executeTakeFirst()).then(saved),
  );

  api.serve(setLadder, ({ body: { version, escalation, ...rungs }, inAcademy }) =>
    inAcademy(async (db) => {
      const current = await lockAlertSetting(db);
      requireVersion(LadderSettings, ladderSettingsOf(current), version);
      const times = { ...current.times, escalation };
      return db
        .updateTable('alertSetting')
        .set({ times: JSON.stringify(times), rungs: JSON.stringify(rungs) })
        .returningAll()
        .executeTakeFirstOrThrow();
    }).then(saved),
  );
};
