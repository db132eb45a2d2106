import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { openNotificationSettings } from '@/platform/notifications';
import { academyStore } from '@/session';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline, Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { alarmText } from './text';
import { usePush } from './use-push';

const PUT_OFF = 'notifications-put-off';

/** A whole section, with its title. */
export function NotificationSettings(): ReactNode {
  const t = useText(alarmText);
  const { access, registration, ask } = usePush();
  const lacksPush = access === 'allowed' && (registration.isError || registration.data === false);
  const remedy = (
    <>
      {access === 'unasked' && <Button label={t.turnOn} onPress={ask} />}
      {access === 'blocked' && openNotificationSettings && (
        <Button label={t.openSettings} onPress={openNotificationSettings} />
      )}
    </>
  );
  return (
    <Section title={t.name}>
      <Row
        icon={access === 'allowed' && !lacksPush ? 'check' : 'info'}
        title={t.thisDevice}
        detail={lacksPush ? t.noPush : access && t.access[access]}
        end={remedy}
      />
    </Section>
  );
}

/** Asks once after each sign-in. */
export function NotificationInvitation(): ReactNode {
  const t = useText(alarmText);
  const { access, ask } = usePush();
  const putOff = useQuery({
    queryKey: [PUT_OFF],
    queryFn: () => academyStore.get(PUT_OFF).then(Boolean),
  });
  if (access !== 'unasked' || putOff.data !== false) return null;
  return (
    <Banner icon="shield" title={t.invitation}>
      <Inline>
        <Button
          kind="plain"
          label={t.notNow}
          onPress={() => academyStore.set(PUT_OFF, true).then(() => putOff.refetch())}
        />
        <Button label={t.turnOn} onPress={ask} />
      </Inline>
    </Banner>
  );
}
