import type { ReactNode } from 'react';
import { deviceLocation } from '@/platform/location';
import type { LocationAccess } from '@/platform/location-types';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ask } from './access';
import { locationText } from './text';

export type Obstacle = 'foreground' | 'switchedOff' | 'approximate' | 'background' | 'battery';

/** What the phone's settings do to a recording, gravest first. */
export function obstaclesIn(access?: LocationAccess): Obstacle[] {
  if (!access) return [];
  if (!access.switchedOn) return ['switchedOff'];
  if (access.foreground !== 'granted') return ['foreground'];
  const obstacles: Obstacle[] = [];
  if (!access.precise) obstacles.push('approximate');
  if (access.background !== 'granted') obstacles.push('background');
  return obstacles;
}

interface ObstacleBannerProps {
  obstacle: Obstacle;
  access?: LocationAccess;
}

export function ObstacleBanner({ obstacle, access }: ObstacleBannerProps): ReactNode {
  const t = useText(locationText);
  const { title, remedy } = t.obstacles[obstacle];
  const { openSettings, openSwitch } = deviceLocation;
  if (!openSettings) return <Banner icon="pin" title={title} />;

  if (obstacle === 'foreground' || obstacle === 'background') {
    const allow = async (): Promise<void> => {
      const wasDenied = access?.[obstacle] === 'denied';
      const permission = await ask(obstacle);
      if (wasDenied && permission === 'denied') await openSettings();
    };
    return (
      <Banner icon="pin" title={title} message={remedy}>
        <Button label={t.allow} onPress={allow} />
      </Banner>
    );
  }

  const open = obstacle === 'switchedOff' ? openSwitch : openSettings;
  return (
    <Banner icon="pin" title={title} message={open ? remedy : t.switchOnIphone}>
      {open && <Button label={t.openSettings} onPress={open} />}
    </Banner>
  );
}
