import type { Board } from '@pickup/core/contract/board';
import { router, useFocusEffect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useRouteNotices } from '@/features/notices';
import { KeepAwake } from '@/platform/keep-awake';
import { recorder } from '@/recording';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Failed, Loading } from '@/ui/states';
import { useColors } from '@/ui/theme';
import { CardList } from './cards/card-list';
import type { CardActions } from './cards/student-card';
import { Countdowns } from './dock/countdowns';
import { NextAction } from './dock/next-action';
import { RedRow } from './dock/red-row';
import { Tray } from './dock/tray';
import { cardsOf } from './model/cards';
import { headCount } from './model/foresee';
import { useBoard, type DayAnswer } from './offline/use-board';
import { needsAttention, type SendRow } from './sends/pending-send';
import { sendQueue, useSends } from './sends/use-sends';
import { BoardSheets, type OpenSheet } from './sheets/board-sheets';
import { sheetText } from './sheets/text';
import { boardText } from './text';
import { TripHeader } from './trip-header';
import { useTaps } from './use-taps';

interface OpenBoardProps extends Pick<DayAnswer<Board>, 'staleSince' | 'carriedOver'> {
  board: Board;
  sends: readonly SendRow[];
}

function OpenBoard({ board, sends, staleSince, carriedOver }: OpenBoardProps): ReactNode {
  const t = useText(boardText);
  const { tripMenu } = useText(sheetText);
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const cramped = height / fontScale < 640;
  const { route, trip, students } = board;
  const notices = useRouteNotices(route.id).data;
  const cards = useMemo(() => cardsOf(students, sends, notices), [students, sends, notices]);
  const heads = headCount(students, sends);
  const taps = useTaps(route.id, cards);
  const focused = useIsFocused();
  const onTrip = trip?.state === 'active';
  useEffect(() => recorder.tripSeen(route.id, trip), [route.id, trip]);

  // Undefined until a sheet has been opened, so that yesterday's trip is asked about only once.
  const [sheet, setSheet] = useState<OpenSheet | null>();
  const forgotten = onTrip && trip.day < board.day && !carriedOver;
  if (forgotten && sheet === undefined) setSheet({ kind: 'closeTrip' });
  if (!onTrip && sheet?.kind === 'closeTrip') setSheet(null);

  const actions: CardActions = {
    tick: taps.tick,
    board: (awaited) => taps.send('boarding', awaited),
    alight: (card) => taps.send('alighting', [card]),
    call: ({ id }) => setSheet({ kind: 'call', studentId: id }),
    more: ({ id }) => setSheet({ kind: 'menu', studentId: id }),
  };
  const tripHeader = <TripHeader board={board} heads={heads.length} />;
  const headerButtons = (
    <View style={{ flexDirection: 'row' }}>
      <IconButton
        icon="message"
        label={t.noticeLog}
        testID="notice-log"
        onPress={() => router.push(`/board/${route.id}/notices`)}
      />
      <IconButton icon="more" label={tripMenu} onPress={() => setSheet({ kind: 'tripMenu' })} />
    </View>
  );

  return (
    <Screen title={route.name} back="/home" scroll={false} actions={headerButtons}>
      {!cramped && <View style={{ paddingHorizontal: 12 }}>{tripHeader}</View>}
      <View style={{ flex: 1, marginBottom: 8, borderBottomWidth: 1, borderColor: colors.line }}>
        <CardList
          board={board}
          cards={cards}
          ticked={taps.ticked}
          actions={actions}
          header={cramped ? tripHeader : null}
        />
      </View>
      <Tray board={board} sends={sends} staleSince={staleSince} />
      <NextAction
        board={board}
        ticks={taps.ticked.length}
        heads={heads.length}
        onBoard={() => taps.send('boarding', taps.ticked)}
        onClearTicks={taps.clearTicks}
        onAllArrived={() => setSheet({ kind: 'headCount' })}
      />
      <Countdowns sends={sends}>
        {taps.blocked && <Banner title={taps.blocked.message} />}
      </Countdowns>
      {sheet && focused && (
        <BoardSheets {...{ sheet, board, cards, heads }} send={taps.send} onChange={setSheet} />
      )}
      {taps.sheets}
      {onTrip && focused && <KeepAwake />}
    </Screen>
  );
}

const commitOnLeaving = (): (() => void) => sendQueue().commitNow;

export function BoardScreen(): ReactNode {
  const t = useText(boardText);
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const { data: board, error, refetch, ...age } = useBoard(routeId);
  const allSends = useSends();
  const sends = useMemo(() => allSends.filter((it) => it.routeId === routeId), [allSends, routeId]);
  useFocusEffect(commitOnLeaving);

  if (board) return <OpenBoard key={routeId + board.day} board={board} sends={sends} {...age} />;
  return (
    <Screen title={t.title} back="/home">
      {error ? <Failed error={error} onRetry={refetch} /> : <Loading />}
      {sends.filter(needsAttention).map((send) => (
        <RedRow key={send.localId} send={send} />
      ))}
    </Screen>
  );
}
