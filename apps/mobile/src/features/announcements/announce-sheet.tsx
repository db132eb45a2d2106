import { getDayNews, type Announcement, type RunChange } from '@pickup/core/contract/announcements';
import type { Day } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { DayField } from '@/ui/day-field';
import { Sheet } from '@/ui/sheet';
import { Empty, Loaded } from '@/ui/states';
import { AnnouncedChanges } from './announced-changes';
import { idsOf } from './group-runs';
import { ReviewSheet } from './mailing-sheet';
import { RunPicker } from './run-picker';
import { announcementText } from './text';

const KINDS = ['delay', 'cancellation', 'van_change'] as const;
const DELAYS = [5, 10, 15, 20, 30, 45, 60];

interface AnnounceSheetProps {
  today: Day;
  /** The one run that it is about. Without it, the director chooses a day and its runs. */
  routeId?: string;
  onClose: () => void;
}

export function AnnounceSheet({ today, routeId, onClose }: AnnounceSheetProps): ReactNode {
  const t = useText(announcementText);
  const [day, setDay] = useState(today);
  const [kind, setKind] = useState<RunChange['kind']>('delay');
  const [minutes, setMinutes] = useState(10);
  const [vehicleId, setVehicleId] = useState<string | null>(null);
  const [chosen, setChosen] = useState(routeId ? [routeId] : []);
  const [reviewing, setReviewing] = useState<Announcement>();
  const news = useAnswer(getDayNews, { query: { day } });

  const { runs = [], vehicles = [] } = news.data ?? {};
  const remaining = runs.filter(
    (run) => !run.cancelled && !run.over && (!routeId || run.routeId === routeId),
  );
  const routeIds = idsOf(remaining).filter((id) => chosen.includes(id));
  const kinds = KINDS.filter((it) => it !== 'van_change' || vehicles.length > 1);
  const changes: Record<RunChange['kind'], RunChange> = {
    delay: { kind: 'delay', minutes },
    cancellation: { kind: 'cancellation', cancelled: true },
    van_change: { kind: 'van_change', vehicleId },
  };

  const footer = (
    <Button
      kind="primary"
      label={t.review}
      disabled={routeIds.length === 0 || (kind === 'van_change' && !vehicleId)}
      onPress={() => setReviewing({ day, routeIds, change: changes[kind] })}
    />
  );
  const fields = (
    <>
      <Choice
        label={t.what}
        options={kinds.map((value) => ({ value, label: t.kind[value] }))}
        value={kind}
        onChange={setKind}
      />
      {kind === 'delay' && (
        <Choice
          label={t.howLate}
          options={DELAYS.map((value) => ({ value, label: t.minutes(value) }))}
          value={minutes}
          onChange={setMinutes}
        />
      )}
      {kind === 'van_change' && (
        <Choice
          label={t.newVan}
          options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
          value={vehicleId}
          onChange={setVehicleId}
        />
      )}
      {!routeId && (
        <RunPicker
          key={day}
          runs={remaining}
          vehicles={vehicles}
          chosen={chosen}
          onChange={setChosen}
        />
      )}
    </>
  );

  return (
    <Sheet title={t.announce} onClose={onClose} footer={footer}>
      {!routeId && <DayField label={t.day} value={day} onChange={setDay} />}
      <AnnouncedChanges day={day} routeId={routeId} />
      <Loaded query={news}>
        {() =>
          remaining.length > 0 ? (
            fields
          ) : (
            <Empty icon="calendar" title={t.noRuns} message={t.noRunsAdvice} />
          )
        }
      </Loaded>
      {reviewing && (
        <ReviewSheet
          title={t.review}
          announcement={reviewing}
          onSent={onClose}
          onClose={() => setReviewing(undefined)}
        />
      )}
    </Sheet>
  );
}

export function AnnounceButton({ today }: { today: Day }): ReactNode {
  const t = useText(announcementText);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon="message" label={t.announce} onPress={() => setOpen(true)} />
      {open && <AnnounceSheet today={today} onClose={() => setOpen(false)} />}
    </>
  );
}
