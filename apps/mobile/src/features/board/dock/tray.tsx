import { listAlerts } from '@pickup/core/contract/alerts';
import { isAboard, isAwaited } from '@pickup/core/runs/standing';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnswer } from '@/api/queries';
import { RouteAlerts } from '@/features/alerts';
import { announcementText } from '@/features/announcements';
import { RecordingBanners } from '@/features/location';
import { isAnswered, isUnderWay } from '@/log/entry';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import type { BoardControls } from '../controls';
import type { Card } from '../model/cards';
import { StaleBanner } from '../stale-banner';
import { boardText } from '../text';
import { LogBanners } from '../unsent/log-banners';
import type { RunView } from '../use-run-view';
import type { Taps } from '../use-taps';
import { OtherRuns } from './other-runs';
import { Untapped } from './untapped';

/** This board's children whom a banner, or a countdown of their own, is about. */
export function useNamedInDock({ cards, entries }: RunView, blocked: Taps['blocked']): string[] {
  const alerts = useAnswer(listAlerts).data ?? [];
  const named = [
    ...alerts.flatMap(({ students }) => students.map(({ id }) => id)),
    ...entries.flatMap((entry) => {
      const ids = Object.keys(entry.labels);
      const isInSight = isUnderWay(entry) || entry === entries.at(-1);
      return isAnswered(entry) || (isInSight && ids.length === 1) ? ids : [];
    }),
    ...(blocked?.studentIds ?? []),
  ];
  return named.filter((id) => cards.some((card) => card.id === id));
}

/** A child stays listed until the server has the answer, so that no row slides under the finger. */
function untappedOf({ board, cards }: RunView): Card[] {
  if (board.trip?.state !== 'ended') return [];
  return cards.filter((card) => isAwaited(card) || (card.sending && card.confirmed === 'missed'));
}

interface TrayProps {
  view: RunView;
  blocked: Taps['blocked'];
  staleSince: number | null;
  controls: BoardControls;
}

/** Whatever comes up by itself. It lies below the list, where appearing pushes no card aside. */
export function Tray({ view, blocked, staleSince, controls }: TrayProps): ReactNode {
  const t = useText(boardText);
  const news = useText(announcementText);
  const { board } = view;
  return (
    <ScrollView tabIndex={0} style={styles.tray} contentContainerStyle={styles.content}>
      {blocked && <Banner title={blocked.message} />}
      <RouteAlerts routeId={board.route.id} />
      <LogBanners onBoard={{ routeId: board.route.id, open: controls.open }} />
      <Untapped cards={untappedOf(view)} controls={controls} />
      {board.van.aboardOtherRuns > 0 && <OtherRuns board={board} />}
      <StaleBanner since={staleSince} />
      <RecordingBanners trip={board.trip} />
      {board.closed && <Banner icon="calendar" title={t.closedToday} />}
      {board.cancelled && (
        <Banner
          icon="calendar"
          title={news.cancelledToday}
          message={board.students.some(isAboard) ? news.stillAboard : undefined}
        />
      )}
      {board.delayMinutes > 0 && <Banner icon="clock" title={news.delayTold(board.delayMinutes)} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Room for an alert together with the press that sends what waits.
  tray: { flexGrow: 0, flexShrink: 0, maxHeight: '39%', marginTop: 4 },
  content: { gap: 4, paddingHorizontal: 12 },
});
