import { listAlerts, type Alert } from '@pickup/core/contract/alerts';
import type { Today } from '@pickup/core/contract/today';
import { useState, type ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { AlertBanner, RepeatedSightings, WatchdogBanner } from '@/features/alerts';
import { CallSheet } from '@/features/calls';
import { FailedNotices, GatewayBanner } from '@/features/notices';
import { useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { todayText } from './text';

function CallChaperone({ chaperoneName: name, chaperonePhone: phone }: Alert): ReactNode {
  const title = useText(todayText).call(name);
  const [calling, setCalling] = useState(false);
  if (!phone) return null;
  return (
    <>
      <Button kind="primary" icon="phone" label={title} onPress={() => setCalling(true)} />
      {calling && (
        <CallSheet
          title={title}
          student={{ name, guardians: [{ name, phone }] }}
          onClose={() => setCalling(false)}
        />
      )}
    </>
  );
}

interface AttentionProps {
  today: Today;
  onFind: (name: string) => void;
}

/** Whatever needs a person now, the gravest first. */
export function Attention({ today, onFind }: AttentionProps): ReactNode {
  const t = useText(todayText);
  const alerts = useAnswer(listAlerts);
  const noShows = today.runs.flatMap(({ route, seats }) =>
    seats
      .filter(({ standing }) => standing === 'no_show')
      .map(({ studentId, stopName }) => ({
        key: route.id + studentId,
        name: today.students.find(({ id }) => id === studentId)?.name ?? '',
        place: [route.name, stopName].filter(Boolean).join(' · '),
      })),
  );
  const allWell = alerts.isSuccess && alerts.data.length + noShows.length === 0;

  return (
    <Column gap={12} role="group" aria-label={t.needsPerson}>
      {!alerts.data && <ErrorBanner error={alerts.error} />}
      {alerts.data?.map((alert) => (
        <AlertBanner key={alert.id} alert={alert}>
          <CallChaperone {...alert} />
        </AlertBanner>
      ))}
      {noShows.map(({ key, name, place }) => (
        <Banner key={key} tone="danger" icon="person" title={t.noShow(name)} message={place}>
          <Button
            label={t.seeChild}
            aria-label={`${t.seeChild}: ${name}`}
            onPress={() => onFind(name)}
          />
        </Banner>
      ))}
      <GatewayBanner />
      <FailedNotices day={today.day} />
      <RepeatedSightings />
      <WatchdogBanner>
        {allWell && <Banner tone="done" icon="shield" title={t.noAlerts} />}
      </WatchdogBanner>
    </Column>
  );
}
