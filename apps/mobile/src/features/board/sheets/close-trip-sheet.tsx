import type { Board } from '@pickup/core/contract/board';
import { closeTrip } from '@pickup/core/contract/sends';
import type { Trip } from '@pickup/core/contract/trips';
import { seoulTime } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { change } from '@/api/queries';
import { CallSheet } from '@/features/calls';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { FormSheet } from '@/ui/form-sheet';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Empty, Loaded } from '@/ui/states';
import { TextField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useForm } from '@/ui/use-form';
import { cardsOf, type Card } from '../model/cards';
import { isAboard } from '../model/foresee';
import { useBoard } from '../offline/use-board';
import { boardText } from '../text';
import { sheetText } from './text';

interface ReasonFieldProps {
  card: Card;
  value: string;
  error: string | undefined;
  onChange: (reason: string) => void;
}

function ReasonField({ card, value, error, onChange }: ReasonFieldProps): ReactNode {
  const t = useText(sheetText);
  const { callGuardian } = useText(boardText);
  const [typing, setTyping] = useState(false);
  const [calling, setCalling] = useState(false);
  return (
    <Column gap={8}>
      <Choice
        label={card.label}
        options={[...t.reasons, t.otherReason].map((label) => ({ label, value: label }))}
        value={typing ? t.otherReason : value}
        error={error && !typing ? t.chooseReason : undefined}
        onChange={(reason) => {
          setTyping(reason === t.otherReason);
          onChange(reason === t.otherReason ? '' : reason);
        }}
      />
      {typing && (
        <TextField
          autoFocus
          label={t.reasonFor(card.label)}
          {...{ value, error }}
          onChangeText={onChange}
        />
      )}
      <Button
        kind="plain"
        icon="phone"
        label={callGuardian(card.label)}
        style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        onPress={() => setCalling(true)}
      />
      {calling && (
        <CallSheet student={{ ...card, name: card.label }} onClose={() => setCalling(false)} />
      )}
    </Column>
  );
}

interface AccountingProps {
  trip: Trip;
  aboard: Card[];
  onClose: () => void;
}

function Accounting({ trip, aboard, onClose }: AccountingProps): ReactNode {
  const t = useText(sheetText);
  const common = useText(commonText);
  const children = aboard.map(({ id }) => ({ studentId: id, reason: '' }));
  const form = useForm(closeTrip.body, { children }, async (body) => {
    await change(closeTrip, { params: { id: trip.id }, body });
    toast(t.tripClosed);
    onClose();
  });
  const since = `${common.day(trip.day)} ${seoulTime(trip.startedAt)}`;
  return (
    <FormSheet title={t.forgotten} form={form} submitLabel={t.closeTrip} onClose={onClose}>
      <Banner tone="danger" title={t.stillAboard(since, aboard.length)} message={t.closeAdvice} />
      {aboard.map((card, index) => (
        <Controller
          key={card.id}
          control={form.control}
          name={`children.${index}.reason`}
          render={({ field: { value, onChange }, fieldState }) => (
            <ReasonField {...{ card, value, onChange }} error={fieldState.error?.message} />
          )}
        />
      ))}
    </FormSheet>
  );
}

const aboardOf = (board?: Board): Card[] => cardsOf(board?.students ?? [], []).filter(isAboard);

/** Ends a route's forgotten trip, once a person has said what became of each child still aboard. */
export function CloseTripSheet({
  routeId,
  onClose,
}: {
  routeId: string;
  onClose: () => void;
}): ReactNode {
  const t = useText(sheetText);
  const board = useBoard(routeId);
  const trip = board.data?.trip;
  const aboard = aboardOf(board.data);
  if (trip?.state === 'active') {
    return <Accounting key={aboard.map(({ id }) => id).join()} {...{ trip, aboard, onClose }} />;
  }
  return (
    <Sheet title={t.closeTrip} onClose={onClose}>
      <Loaded query={board}>{() => <Empty icon="check" title={t.nobodyAboard} />}</Loaded>
    </Sheet>
  );
}
