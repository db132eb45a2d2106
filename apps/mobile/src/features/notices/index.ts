export { failureText, NoticeStatus } from './notice-status';
export { RouteLogScreen } from './route-log-screen';
export { useRouteNotices } from './use-route-notices';
