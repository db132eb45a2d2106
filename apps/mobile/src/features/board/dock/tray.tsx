import type { Board } from '@pickup/core/contract/board';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RouteAlerts } from '@/features/alerts';
import { RecordingBanners } from '@/features/location';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { StaleBanner } from '../offline/stale-banner';
import { needsAttention, type SendRow } from '../sends/pending-send';
import { boardText } from '../text';
import { RedRow } from './red-row';

interface TrayProps {
  board: Board;
  sends: readonly SendRow[];
  staleSince: number | null;
}

/** Whatever comes up by itself. It lies below the list, where appearing moves no card. */
export function Tray({ board, sends, staleSince }: TrayProps): ReactNode {
  const t = useText(boardText);
  return (
    <ScrollView tabIndex={0} style={styles.tray} contentContainerStyle={styles.content}>
      {sends.filter(needsAttention).map((send) => (
        <RedRow key={send.localId} send={send} />
      ))}
      <RouteAlerts routeId={board.route.id} />
      <StaleBanner since={staleSince} />
      <RecordingBanners trip={board.trip} />
      {board.closed && <Banner icon="calendar" title={t.closedToday} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, flexShrink: 0, maxHeight: '34%' },
  content: { gap: 4, paddingHorizontal: 12 },
});
