import type { Board } from '@pickup/core/contract/board';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { RouteAlerts } from '@/features/alerts';
import { KeepAwake } from '@/platform/keep-awake';
import { useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { RADIUS, useColors } from '@/ui/theme';
import { FollowingRunButton } from './dock/following-run-button';
import { stopsToDrive, type StopToDrive } from './model/stops-to-drive';
import { StaleBanner } from './stale-banner';
import { boardText, visitName } from './text';
import { HeadCount } from './trip-header';

/** KakaoMap's search, which opens in its app or else in the browser. */
const mapLink = (stopName: string): string =>
  `https://map.kakao.com/link/search/${encodeURIComponent(stopName)}`;

function Stop({ stop, next }: { stop: StopToDrive; next: boolean }): ReactNode {
  const t = useText(boardText);
  const colors = useColors();
  const when = [next && t.next, stop.plannedTime, stop.guessed && t.guessed].filter(Boolean);
  const who = [
    stop.off > 0 && `${t.side.gettingOff} ${t.children(stop.off)}`,
    stop.on > 0 && `${t.side.gettingOn} ${t.children(stop.on)}`,
  ].filter(Boolean);
  const look = next
    ? [styles.next, { backgroundColor: colors.accentSoft }]
    : [styles.later, { borderColor: colors.line }];
  return (
    <View testID="stop" style={look}>
      {when.length > 0 && <Text variant={next ? 'title' : 'name'}>{when.join(' · ')}</Text>}
      <Text role="heading" aria-level={2} variant={next ? 'display' : 'title'}>
        {visitName(stop)}
      </Text>
      {who.length > 0 && (
        <Text variant="name" color="inkSoft">
          {who.join(' · ')}
        </Text>
      )}
    </View>
  );
}

interface DriverBoardProps {
  board: Board;
  staleSince: number | null;
}

/** Read at a glance from the wheel. It follows the chaperone's taps, and records nothing. */
export function DriverBoard({ board, staleSince }: DriverBoardProps): ReactNode {
  const t = useText(boardText);
  const focused = useIsFocused();
  const [error, setError] = useState<unknown>(null);
  const stops = stopsToDrive(board);
  const [next] = stops;
  const destination = stops.find(({ stopName }) => stopName !== '');
  const navigate = destination && (
    <Button
      large
      kind="primary"
      icon="pin"
      label={t.navigateTo(destination.stopName)}
      onPress={() => Linking.openURL(mapLink(destination.stopName)).catch(setError)}
    />
  );
  return (
    <Screen
      title={board.route.name}
      smallTitle
      back="/home"
      footer={next ? navigate : <FollowingRunButton board={board} />}
    >
      <Inline style={styles.state}>
        <Text variant="title" testID="trip-state">
          {t.tripState[board.trip?.state ?? 'idle']}
        </Text>
        <HeadCount heads={board.van.headCount} />
      </Inline>
      <RouteAlerts routeId={board.route.id} />
      <ErrorBanner error={error} />
      <StaleBanner since={staleSince} />
      {board.closed && <Banner icon="calendar" title={t.closedToday} />}
      {!next && <Empty icon="route" title={t.noStopsLeft} />}
      <View>
        {stops.map((stop) => (
          <Stop key={stop.key} stop={stop} next={stop === next} />
        ))}
      </View>
      {next && focused && <KeepAwake />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { justifyContent: 'space-between', paddingHorizontal: 16 },
  next: { gap: 4, padding: 16, borderRadius: RADIUS },
  later: { padding: 16, borderBottomWidth: 1 },
});
