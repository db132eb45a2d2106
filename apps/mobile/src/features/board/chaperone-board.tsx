import { isAboard } from '@pickup/core/runs/standing';
import { needsHandover, type NoticeType } from '@pickup/core/runs/taps';
import { router, useIsFocused } from 'expo-router';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeepAwake } from '@/platform/keep-awake';
import { recorder } from '@/recording';
import { useText } from '@/text';
import { IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { useSteady } from '@/ui/use-steady';
import { CardList, type CardListHandle } from './cards/card-list';
import type { BoardControls } from './controls';
import { Countdowns } from './dock/countdowns';
import { NextAction } from './dock/next-action';
import { Tray, useNamedInDock } from './dock/tray';
import type { Card } from './model/cards';
import { BoardSheets } from './sheets/board-sheets';
import type { OpenSheet } from './sheets/open-sheet';
import { sheetText } from './sheets/text';
import { boardText } from './text';
import { TripHeader } from './trip-header';
import type { KnownRun } from './use-board';
import { useRunView } from './use-run-view';
import { useTaps } from './use-taps';
import { useTicks } from './use-ticks';

interface ChaperoneBoardProps {
  run: KnownRun;
  staleSince: number | null;
}

export const ChaperoneBoard = memo(function ChaperoneBoard(props: ChaperoneBoardProps): ReactNode {
  const { run, staleSince } = props;
  const { route, trip } = run.board;
  const confirmedTrip = run.confirmed.trip;
  const t = useText(boardText);
  const { tripMenu } = useText(sheetText);
  const { height, fontScale } = useWindowDimensions();
  const cramped = height / fontScale < 640;
  const focused = useIsFocused();
  const onTrip = trip?.state === 'active';
  const list = useRef<CardListHandle>(null);
  const view = useRunView(run);
  const ticks = useTicks(view.cards);
  const taps = useTaps(route.id, ({ id }) => list.current?.endSearch(id));
  const namedInDock = useNamedInDock(view, taps.blocked);
  useEffect(() => recorder.tripSeen(route.id, confirmedTrip), [route.id, confirmedTrip]);

  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [askedToClose, setAskedToClose] = useState(false);
  if (view.leftOpen && !askedToClose) {
    setAskedToClose(true);
    setSheet({ kind: 'closeTrip' });
  }
  if (!onTrip && sheet?.kind === 'closeTrip') setSheet(null);

  function tap(type: NoticeType, cards: readonly Card[], receivedBy?: string): void {
    const lacksReceiver = type === 'alighting' && !receivedBy;
    const toHandOver = lacksReceiver && cards.filter(isAboard).find(needsHandover);
    if (view.leftOpen) setSheet({ kind: 'closeTrip' });
    else if (toHandOver) setSheet({ kind: 'handover', studentId: toHandOver.id });
    else taps.send(type, cards, receivedBy);
  }

  const controls = useSteady<BoardControls>({
    tap,
    tick: ticks.toggle,
    open: setSheet,
    takeStep({ type, cards }) {
      if (type === 'arrival' && !view.leftOpen) setSheet({ kind: 'headCount' });
      else tap(type, cards);
    },
    show: (studentId) => list.current?.show(studentId),
  });
  const tripHeader = <TripHeader view={view} onPress={() => controls.show()} />;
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
    <Screen title={route.name} smallTitle back="/home" scroll={false} actions={headerButtons}>
      {!cramped && <View style={{ paddingHorizontal: 12 }}>{tripHeader}</View>}
      <CardList
        ref={list}
        view={view}
        ticked={ticks.cards}
        keepInSight={namedInDock}
        controls={controls}
        header={cramped ? tripHeader : null}
      />
      <Tray view={view} blocked={taps.blocked} staleSince={staleSince} controls={controls} />
      <Countdowns>
        <NextAction view={view} ticks={ticks} controls={controls} />
      </Countdowns>
      {sheet && focused && <BoardSheets sheet={sheet} view={view} controls={controls} />}
      {taps.sheets}
      {onTrip && focused && <KeepAwake />}
    </Screen>
  );
});
