export { Alarm } from './alarm/alarm';
export { NotificationInvitation, NotificationSettings } from './alarm/notification-settings';
export { RouteAlerts } from './alert-banner';
export { AlertTimesForm } from './alert-times-form';
export { RepeatedSightings, WatchdogBanner } from './watch-banners';
