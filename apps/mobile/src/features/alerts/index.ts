export { Alarm } from './alarm/alarm';
export { NotificationInvitation, NotificationSettings } from './alarm/notification-settings';
export { RouteAlerts } from './alert-banner';
