import type { Trip } from '@pickup/core/contract/trips';
import { MAX_RECORDING } from '@pickup/core/points';
import { millisOf, MINUTE } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { recorder } from '@/recording';
import { useUser } from '@/session';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useNow } from '@/ui/use-now';
import { useLocationAccess } from './access';
import { LiveConsentBanner } from './live-consent-banner';
import { ObstacleBanner, obstaclesIn } from './obstacles';
import { locationText } from './text';
import { recordsTrip, useLedger } from './use-ledger';

/** Whatever keeps this phone from recording the trip that it started. */
export function RecordingBanners({ trip }: { trip: Trip | null }): ReactNode {
  const t = useText(locationText);
  const user = useUser();
  const access = useLocationAccess();
  const ledger = useLedger();
  const now = useNow(MINUTE);

  if (trip?.state !== 'active' || trip.chaperoneId !== user.id || !user.locationConsent)
    return null;
  if (now - millisOf(trip.startedAt) >= MAX_RECORDING) {
    return <Banner icon="pin" title={t.stoppedAfterFourHours} />;
  }
  if (!recordsTrip(ledger, trip)) return null;
  if (ledger.paused) {
    return (
      <Banner icon="pin" title={t.paused}>
        <Button label={t.resume} onPress={() => recorder.setPaused(false)} />
      </Banner>
    );
  }

  const obstacles = obstaclesIn(access);
  // No app is told that it has been put to sleep; a gap with no other cause is the only sign.
  if (obstacles.length === 0 && ledger.hadSilence && Platform.OS === 'android') {
    obstacles.push('battery');
  }
  return (
    <>
      {obstacles.map((each) => (
        <ObstacleBanner key={each} obstacle={each} access={access} />
      ))}
      {typeof user.liveConsent !== 'boolean' && <LiveConsentBanner />}
    </>
  );
}
