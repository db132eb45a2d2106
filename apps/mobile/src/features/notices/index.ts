export { failureText } from './failure-text';
export { useRouteNotices } from './use-route-notices';
