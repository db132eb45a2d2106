export { useStartGate } from './start-gate';
export { LastFix } from './last-fix';
export { LocationSettings } from './location-settings';
export { RecordingBanners } from './recording-banners';
