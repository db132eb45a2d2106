import type { ReactNode } from 'react';
import { useStartGate } from '@/features/location';
import { useMutation } from '@/shaken/react-query';
import { useText } from '@/text';
import type { ButtonProps } from '@/ui/button';
import { toast } from '@/ui/toast';
import type { BoardControls } from '../controls';
import { arrivalAfter, mayDepart, nextStep, type Step } from '../model/steps';
import { boardText, stepLabel } from '../text';
import { useCrewActions } from '../use-crew-actions';
import type { RunView } from '../use-run-view';
import { DeparturePrompt } from './departure-prompt';
import { Foot, FootButton } from './foot';

interface RoadActionsProps {
  view: RunView;
  controls: BoardControls;
}

/** The next visit's step, always on the right, and beside it whatever the trip itself calls for. */
export function RoadActions({ view, controls }: RoadActionsProps): ReactNode {
  const { board, cards, line, next, heads } = view;
  const { trip } = board;
  const t = useText(boardText);
  const crew = useCrewActions(board.route.id);
  const gate = useStartGate('departure');
  const departure = useMutation({ mutationFn: crew.depart });
  const belts = useMutation({
    mutationFn: crew.checkBelts,
    onSuccess({ outcome }) {
      if (outcome) toast(t.beltsConfirmed);
    },
  });

  // A button takes its place at the tap, so that the server's answer puts nothing under a finger.
  const settled = !cards.some(({ sending }) => sending);
  const departureDue = mayDepart(board, next);
  const beltsDue = heads > 0 && !trip?.beltsConfirmedAt;

  const stepButton = (step: Step): ButtonProps => ({
    label: stepLabel(step, { named: true }),
    onPress() {
      controls.takeStep(step);
      controls.show();
    },
  });

  function tripButton(): ButtonProps | undefined {
    if (beltsDue) {
      return {
        kind: 'primary',
        label: t.confirmBelts,
        disabled: !trip,
        busy: belts.isPending,
        onPress: () => trip && belts.mutate(trip.id),
      };
    }
    if (departureDue) {
      return {
        kind: trip ? 'secondary' : 'primary',
        label: t.depart,
        disabled: !settled,
        busy: departure.isPending,
        onPress: () => gate.pass(() => departure.mutate()),
      };
    }
    if (trip && heads === 0 && (next || settled)) {
      return {
        label: t.endTrip,
        disabled: !settled,
        onPress: () => controls.open({ kind: 'closeTrip' }),
      };
    }
    const arrival = arrivalAfter(line, next);
    return arrival && stepButton(arrival);
  }

  const step = nextStep(next);
  const side = tripButton();
  const error = beltsDue ? belts.error : departureDue && departure.error;
  if (!step && !side) return null;
  return (
    <Foot error={error} prompt={departureDue && settled && <DeparturePrompt board={board} />}>
      {side && <FootButton {...side} />}
      {step && (
        <FootButton
          kind={side?.kind === 'primary' ? 'secondary' : 'primary'}
          testID="next-step"
          {...stepButton(step)}
        />
      )}
      {gate.sheets}
    </Foot>
  );
}
