export { Alarm } from './alarm/alarm';
export { DrillBanner } from './alarm/drill-banner';
export { NotificationInvitation, NotificationSettings } from './alarm/notification-settings';
export { AlertBanner, RouteAlerts } from './alert-banner';
export { AlertTimesForm } from './alert-times-form';
export { CallChaperone } from './call-chaperone';
export { RepeatedSightings, WatchdogBanner } from './watch-banners';
