import { closeTrip } from '@pickup/core/contract/sends';
import type { Trip } from '@pickup/core/contract/trips';
import { seoulTime } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { change } from '@/api/queries';
import { CallSheet } from '@/features/calls';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { FormSheet } from '@/ui/form-sheet';
import { Section } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useForm } from '@/ui/use-form';
import type { Card } from '../model/cards';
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
    <Section
      title={card.label}
      action={
        <IconButton
          icon="phone"
          label={callGuardian(card.label)}
          onPress={() => setCalling(true)}
        />
      }
    >
      <Choice
        label={t.reasonFor(card.label)}
        options={[...t.reasons, t.otherReason].map((label) => ({ label, value: label }))}
        value={typing ? t.otherReason : value}
        error={error && !typing ? t.chooseReason : undefined}
        onChange={(reason) => {
          setTyping(reason === t.otherReason);
          onChange(reason === t.otherReason ? '' : reason);
        }}
      />
      {typing && (
        <TextField autoFocus label={t.otherReason} {...{ value, error }} onChangeText={onChange} />
      )}
      {calling && (
        <CallSheet student={{ ...card, name: card.label }} onClose={() => setCalling(false)} />
      )}
    </Section>
  );
}

interface CloseTripSheetProps {
  trip: Trip;
  aboard: Card[];
  onClose: () => void;
}

/** Ends a forgotten trip, once a person has said what became of each child still aboard. */
export function CloseTripSheet({ trip, aboard, onClose }: CloseTripSheetProps): ReactNode {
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
