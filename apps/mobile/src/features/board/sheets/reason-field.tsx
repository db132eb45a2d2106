import { useState, type ReactNode } from 'react';
import { CallSheet } from '@/features/calls';
import { useText } from '@/text';
import { IconButton } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Section } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import type { Card } from '../model/cards';
import { boardText } from '../text';
import { sheetText } from './text';

interface ReasonFieldProps {
  card: Card;
  value: string;
  error: string | undefined;
  onChange: (reason: string) => void;
}

/** What became of a child whom a trip still shows aboard. */
export function ReasonField({ card, value, error, onChange }: ReasonFieldProps): ReactNode {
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
        <TextField
          autoFocus
          label={t.otherReason}
          value={value}
          error={error}
          onChangeText={onChange}
        />
      )}
      {calling && (
        <CallSheet student={{ ...card, name: card.label }} onClose={() => setCalling(false)} />
      )}
    </Section>
  );
}
