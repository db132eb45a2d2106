import { POINT_INTERVAL } from '@pickup/core/points';
import { SECOND } from '@pickup/core/seoul-time';
import type { DeviceLocation, Fix, Permission } from './location-types';

let receive: ((fixes: Fix[]) => Promise<void>) | undefined;
let watch: number | undefined;
let heardAt = 0;
let renewal: ReturnType<typeof setInterval> | undefined;
// Safari and Firefox go on reporting `prompt` after an answer that holds for this visit only.
let answerThisVisit: Permission = 'askable';

function stopWatching(): void {
  if (watch !== undefined) navigator.geolocation.clearWatch(watch);
  watch = undefined;
}

function watchAfresh(): void {
  stopWatching();
  watch = navigator.geolocation.watchPosition(
    ({ coords: { latitude, longitude, accuracy } }) => {
      // Browsers disagree on the epoch of a position's own time, and a watch reports at once.
      heardAt = Date.now();
      void receive?.([{ timestamp: heardAt, lat: latitude, lng: longitude, accuracy }]);
    },
    null,
    { enableHighAccuracy: true },
  );
}

/** A watch is silent while the van stands still, but a new one always reports. */
function renewIfSilent(): void {
  if (Math.abs(Date.now() - heardAt) > 2 * SECOND) watchAfresh();
}

export const deviceLocation: DeviceLocation = {
  async access() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return {
      foreground: state === 'prompt' ? answerThisVisit : state,
      // A browser gives a hidden page no position.
      background: 'denied',
      precise: true,
      switchedOn: true,
    };
  },

  async askForeground() {
    answerThisVisit = await new Promise<Permission>((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        // The time runs from the person's answer, so no boarding waits for a first fix.
        { timeout: 1, maximumAge: Infinity },
      );
    });
  },

  askBackground: () => Promise.resolve(),

  openSettings: null,
  openSwitch: null,

  onFixes(receiver) {
    receive = receiver;
  },

  start() {
    clearInterval(renewal);
    renewal = setInterval(renewIfSilent, POINT_INTERVAL);
    watchAfresh();
    return Promise.resolve();
  },

  stop() {
    clearInterval(renewal);
    stopWatching();
    return Promise.resolve();
  },

  // A browser's watch reports every move as it is.
  quicken: () => Promise.resolve(),
};
