import { Carrying, type Namesake } from '@pickup/core/contract/board';
import { Direction } from '@pickup/core/contract/roster-entities';
import { DEPARTURE, RETURN } from '@pickup/core/runs/route-line';
import { useState, type ReactNode } from 'react';
import { crewLog } from '@/log';
import { Controller, useWatch } from '@/shaken/react-hook-form';
import { commonText, useText } from '@/text';
import { Choice } from '@/ui/choice';
import { FormSheet } from '@/ui/form-sheet';
import { Select } from '@/ui/select';
import { FormField } from '@/ui/text-field';
import { useForm } from '@/ui/use-form';
import { boardText } from '../text';
import { useCrewActions } from '../use-crew-actions';
import type { RunView } from '../use-run-view';
import { sheetText } from './text';

/** A child who turns up at the academy's door is going home; one met on the road is coming in. */
function likelyDirection({ board, line, next }: RunView): Direction | undefined {
  const takesHome = line.some(({ key }) => key === DEPARTURE);
  const brings = line.some(({ key }) => key === RETURN);
  if (takesHome && (!brings || next?.key === DEPARTURE)) return 'from_academy';
  return brings ? 'to_academy' : (board.route.direction ?? undefined);
}

interface CarrySheetProps {
  view: RunView;
  /** What was already typed into the search. */
  name: string;
  unmatchedId?: string;
  onCarried: (studentId: string) => void;
  onClose: () => void;
}

/** Puts any of the academy's children on today's run, by their whole name. */
export function CarrySheet(props: CarrySheetProps): ReactNode {
  const { view, name, unmatchedId, onCarried, onClose } = props;
  const t = useText(sheetText);
  const common = useText(commonText);
  const { carry: title } = useText(boardText);
  const { route, visits } = view.board;
  const crew = useCrewActions(route.id);
  const unmatched = view.cards.find(({ id }) => id === unmatchedId);
  const direction = unmatched?.direction ?? likelyDirection(view);
  const [asked, setAsked] = useState<{ name: string; namesakes: Namesake[] }>();

  const form = useForm(
    Carrying,
    { name, direction, visitId: unmatched?.visitId ?? undefined },
    async (wish) => {
      const chosenId = wish.name === asked?.name ? wish.studentId : undefined;
      const { localId, outcome } = await crew.carry({ ...wish, studentId: chosenId });
      const studentId = outcome ? outcome.madeId : localId;
      if (studentId) {
        if (unmatchedId) crewLog().identify(unmatchedId, studentId);
        onClose();
        onCarried(studentId);
      } else {
        setAsked({ name: wish.name, namesakes: outcome?.namesakes ?? [] });
      }
    },
    { unknown_name: 'name' },
  );
  const typed = Carrying.shape.name.safeParse(
    useWatch({ control: form.control, name: 'name' }),
  ).data;

  const stops = visits.map(({ id, stopName, plannedTime }) => ({
    value: id,
    label: plannedTime ? `${plannedTime} ${stopName}` : stopName,
  }));
  return (
    <FormSheet title={title} form={form} submitLabel={t.addToRun} onClose={onClose}>
      <FormField autoFocus form={form} name="name" label={t.wholeName} hint={t.carryHint} />
      {asked && asked.name === typed && (
        <Controller
          control={form.control}
          name="studentId"
          render={({ field: { value, onChange } }) => (
            <Choice
              label={t.whichNamesake}
              options={asked.namesakes.map(({ id, grade, phoneEnd }) => ({
                value: id,
                label: [grade, t.phoneEnd(phoneEnd)].filter(Boolean).join(' · '),
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      {direction && (
        <Controller
          control={form.control}
          name="direction"
          render={({ field: { value, onChange } }) => (
            <Choice
              label={t.whichWay}
              options={Direction.options.map((way) => ({
                value: way,
                label: common.direction[way],
              }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
      {stops.length > 0 && (
        <Controller
          control={form.control}
          name="visitId"
          render={({ field: { value, onChange } }) => (
            <Select
              label={t.whichStop}
              options={[{ value: undefined, label: t.ownStop }, ...stops]}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
    </FormSheet>
  );
}
