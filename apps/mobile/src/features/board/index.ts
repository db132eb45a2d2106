export { BoardScreen } from './board-screen';
export { EmptyVanCheck } from './dock/empty-van-check';
export { StaleBanner } from './offline/stale-banner';
export { useRuns } from './offline/use-board';
export { needsAttention } from './sends/pending-send';
export { useSends } from './sends/use-sends';
