import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Permission } from '@/platform/location-types';
import { recorder } from '@/recording';
import { useUser } from '@/session';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Column, Inline, Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useLocationAccess } from './access';
import { ConsentSheet, useConsentChange } from './consent-sheet';
import { ObstacleBanner, obstaclesIn } from './obstacles';
import { locationText } from './text';
import { useLedger } from './use-ledger';

function StatusRow({ title, on, label }: { title: string; on: boolean; label: string }): ReactNode {
  const chip = <Chip label={label} tone={on ? 'done' : 'neutral'} icon={on ? 'check' : 'minus'} />;
  return <Row title={title} end={<Column>{chip}</Column>} />;
}

export function LocationSettings(): ReactNode {
  const { settings: t, obstacles, resume } = useText(locationText);
  const { locationConsent, liveConsent } = useUser();
  const consented = locationConsent === true;
  const live = liveConsent === true;
  const { paused } = useLedger();
  const access = useLocationAccess();
  const consent = useConsentChange();
  const [sheet, setSheet] = useState<'consent' | 'renewal' | 'withdraw'>();
  const close = (): void => setSheet(undefined);

  function permissionRow(title: string, permission?: Permission): ReactNode {
    if (!permission || permission === 'hidden') return null;
    const on = permission === 'granted';
    return <StatusRow title={title} on={on} label={on ? t.allowed : t.notAllowed} />;
  }
  const whileConsented = paused ? t.paused : t.agreed;

  return (
    <Section title={t.title}>
      <Column gap={0}>
        <StatusRow
          title={t.recording}
          on={consented && !paused}
          label={consented ? whileConsented : t.notAgreed}
        />
        {consented && <StatusRow title={t.live} on={live} label={live ? t.liveOn : t.liveOff} />}
        {permissionRow(t.foreground, access?.foreground)}
        {permissionRow(t.background, access?.background)}
      </Column>

      {consented ? (
        <>
          {obstaclesIn(access).map((each) => (
            <ObstacleBanner key={each} obstacle={each} access={access} />
          ))}
          {Platform.OS === 'android' && (
            <Text variant="small" color="inkSoft">
              {obstacles.battery.remedy}
            </Text>
          )}
          <Inline>
            <Button label={paused ? resume : t.pause} onPress={() => recorder.setPaused(!paused)} />
            <Button label={t.changeLive} onPress={() => setSheet('renewal')} />
            <Button label={t.withdraw} onPress={() => setSheet('withdraw')} />
          </Inline>
        </>
      ) : (
        <Inline>
          <Button label={t.review} onPress={() => setSheet('consent')} />
        </Inline>
      )}

      {sheet === 'consent' && <ConsentSheet onAnswered={close} onClose={close} />}
      {sheet === 'renewal' && <ConsentSheet renewing onAnswered={close} onClose={close} />}
      {sheet === 'withdraw' && (
        <ConfirmSheet
          title={t.withdrawQuestion}
          message={t.withdrawEffect}
          confirmLabel={t.confirmWithdrawal}
          onConfirm={() => consent.mutateAsync({ granted: false })}
          onClose={close}
        />
      )}
    </Section>
  );
}
