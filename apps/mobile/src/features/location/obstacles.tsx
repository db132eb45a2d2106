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
  // An iPhone with location switched off also reports the permission as denied.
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
  const { openSettings } = deviceLocation;
  if (!openSettings) return <Banner icon="pin" title={title} />;

  const isPermission = obstacle === 'foreground' || obstacle === 'background';
  return (
    <Banner icon="pin" title={title} message={remedy}>
      {isPermission && access?.[obstacle] === 'askable' ? (
        <Button label={t.allow} onPress={() => ask(obstacle)} />
      ) : (
        <Button
          label={t.openSettings}
          onPress={() => openSettings(obstacle === 'switchedOff' ? 'location' : 'app')}
        />
      )}
    </Banner>
  );
}
