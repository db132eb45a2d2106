export { AlertBanner, RouteAlerts } from './alert-banner';
export { AlertTimesForm } from './alert-times-form';
export { RepeatedSightings, WatchdogBanner } from './watch-banners';
