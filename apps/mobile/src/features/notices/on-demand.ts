export { AcademyLogScreen } from './academy-log-screen';
export { FailedNotices } from './failed-notices';
export { GatewayBanner } from './gateway-banner';
export { NoticeStatus } from './notice-status';
export { RouteLogScreen } from './route-log-screen';
