export { AlertTimesForm } from './alert-times-form';
export { RepeatedSightings, WatchdogBanner } from './watch-banners';
