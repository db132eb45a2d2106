import { isAwaited } from '@pickup/core/runs/standing';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import { IconButton } from '@/ui/button';
import type { BoardControls } from '../controls';
import { boardText } from '../text';
import type { RunView } from '../use-run-view';
import type { Ticks } from '../use-ticks';
import { EmptyVanCheck } from './empty-van-check';
import { FollowingRunButton } from './following-run-button';
import { Foot, FootButton } from './foot';
import { RoadActions } from './road-actions';

interface NextActionProps {
  view: RunView;
  ticks: Ticks;
  controls: BoardControls;
}

/** The foot of the board: the one or two things to do next. */
export function NextAction({ view, ticks, controls }: NextActionProps): ReactNode {
  const t = useText(boardText);
  const { board, cards, heads, leftOpen } = view;
  const { uncheckedTrip } = board.van;

  if (leftOpen) {
    return (
      <Foot>
        <FootButton
          kind="primary"
          label={t.closeOldTrip}
          onPress={() => controls.open({ kind: 'closeTrip' })}
        />
      </Foot>
    );
  }
  if (ticks.cards.length > 0) {
    return (
      <Foot>
        <IconButton
          large
          kind="secondary"
          icon="close"
          label={t.clearTicks}
          onPress={ticks.clear}
        />
        <FootButton
          kind="primary"
          label={t.sendBoarding(ticks.cards.length)}
          testID="send-boarding"
          onPress={() => controls.tap('boarding', ticks.cards)}
        />
      </Foot>
    );
  }
  if (uncheckedTrip) {
    return (
      <Foot>
        <EmptyVanCheck
          key={uncheckedTrip.id}
          routeId={board.route.id}
          trip={uncheckedTrip}
          van={board.van}
          heads={heads}
        />
      </Foot>
    );
  }
  const isDone = board.trip
    ? board.trip.state === 'ended'
    : !cards.some((card) => isAwaited(card) || card.sending);
  if (isDone) {
    return (
      <Foot>
        <FollowingRunButton board={board} />
      </Foot>
    );
  }
  return <RoadActions view={view} controls={controls} />;
}
