import { getDayNews, type RunChange } from '@pickup/core/contract/announcements';
import type { Day } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { byChange, idsOf, type ChangedRuns } from './group-runs';
import { ReviewSheet } from './mailing-sheet';
import { announcementText } from './text';

const MOST_RUNS_NAMED = 4;

const AS_USUAL: Record<RunChange['kind'], RunChange> = {
  delay: { kind: 'delay', minutes: 0 },
  cancellation: { kind: 'cancellation', cancelled: false },
  van_change: { kind: 'van_change', vehicleId: null },
};

interface AnnouncedChangesProps {
  day: Day;
  /** Without it, all of the user's runs. */
  routeId?: string;
}

/** How a day's runs differ from the timetable, each with the way to take it back. */
export function AnnouncedChanges({ day, routeId }: AnnouncedChangesProps): ReactNode {
  const t = useText(announcementText);
  const news = useAnswer(getDayNews, { query: { day, changed: 'true' } }).data;
  const [takingBack, setTakingBack] = useState<ChangedRuns>();
  const close = (): void => setTakingBack(undefined);
  const shown = news?.runs.filter((run) => !routeId || run.routeId === routeId) ?? [];

  function inWords(change: RunChange): string {
    if (change.kind === 'delay') return t.delayed(change.minutes);
    if (change.kind === 'cancellation') return t.cancelled;
    return t.inVan(news?.vehicles.find(({ id }) => id === change.vehicleId)?.name ?? '');
  }

  return (
    <>
      {byChange(shown).map(({ change, runs }) => (
        <Banner
          key={JSON.stringify(change)}
          testID={`announced-${change.kind}`}
          icon="message"
          title={inWords(change)}
          message={
            runs.length > MOST_RUNS_NAMED
              ? t.runCount(runs.length)
              : runs.map(({ routeName }) => routeName).join(', ')
          }
        >
          {runs.some(({ mayAnnounce }) => mayAnnounce) && (
            <Button
              icon="undo"
              label={t.takeBack}
              aria-label={t.takeBackOf(inWords(change))}
              onPress={() =>
                setTakingBack({ change, runs: runs.filter(({ mayAnnounce }) => mayAnnounce) })
              }
            />
          )}
        </Banner>
      ))}
      {takingBack && (
        <ReviewSheet
          title={t.takeBackOf(inWords(takingBack.change))}
          announcement={{
            day,
            routeIds: idsOf(takingBack.runs),
            change: AS_USUAL[takingBack.change.kind],
          }}
          onSent={close}
          onClose={close}
        />
      )}
    </>
  );
}
