import { MINUTE, seoulDay } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { openNotificationSettings } from '@/platform/notifications';
import { academyStore } from '@/session';
import { useQuery } from '@/shaken/react-query';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline, Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { useNow } from '@/ui/use-now';
import { alarmText } from './text';
import { usePush } from './use-push';

const PUT_OFF = 'notifications-put-off';

/** The one press that lets this device sound, where there is one. */
function Remedy(): ReactNode {
  const t = useText(alarmText);
  const { access, ask } = usePush();
  if (access === 'unasked') return <Button label={t.turnOn} onPress={ask} />;
  if (access !== 'blocked' || !openNotificationSettings) return null;
  return <Button label={t.openSettings} onPress={openNotificationSettings} />;
}

/** A whole section, with its title. */
export function NotificationSettings(): ReactNode {
  const t = useText(alarmText);
  const { access, registration } = usePush();
  const lacksPush = access === 'allowed' && (registration.isError || registration.data === false);
  return (
    <Section title={t.name}>
      <Row
        icon={access === 'allowed' && !lacksPush ? 'check' : 'info'}
        title={t.thisDevice}
        detail={lacksPush ? t.noPush : access && t.access[access]}
        end={<Remedy />}
      />
    </Section>
  );
}

/** A locked phone without notifications sounds no alarm, so "not now" lasts only for the day. */
export function NotificationInvitation(): ReactNode {
  const t = useText(alarmText);
  const { access } = usePush();
  const today = seoulDay(useNow(MINUTE));
  const putOff = useQuery({
    queryKey: [PUT_OFF, today],
    queryFn: () => academyStore.get(PUT_OFF).then((day) => day === today),
  });
  const canTurnOn = access === 'unasked' || (access === 'blocked' && openNotificationSettings);
  if (!canTurnOn || putOff.data !== false) return null;
  return (
    <Banner icon="shield" title={t.invitation}>
      <Inline>
        <Button
          kind="plain"
          label={t.notNow}
          onPress={() => academyStore.set(PUT_OFF, today).then(() => putOff.refetch())}
        />
        <Remedy />
      </Inline>
    </Banner>
  );
}
