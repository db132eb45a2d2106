export { GatewayBanner } from './gateway-banner';
export { failureText } from './notice-status';
export { useRouteNotices } from './use-route-notices';
