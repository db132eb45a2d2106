export { BoardScreen } from './board-screen';
export { EmptyVanCheck } from './dock/empty-van-check';
export { StaleBanner } from './stale-banner';
export { LogBanners } from './unsent/log-banners';
export { useRuns } from './use-board';
