import { Name } from '@pickup/core/contract/fields';
import * as z from '@pickup/core/shaken/zod';
import { useState, type ReactNode } from 'react';
import { CallSheet } from '@/features/calls';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form-sheet';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useForm } from '@/ui/use-form';
import type { Card } from '../model/cards';
import { sheetText } from './text';

const Receiver = z.object({ name: Name });

interface HandoverSheetProps {
  card: Card;
  onReceived: (by: string) => void;
  onClose: () => void;
}

/** A child who may not get off alone: the alighting records who received them. */
export function HandoverSheet({ card, onReceived, onClose }: HandoverSheetProps): ReactNode {
  const t = useText(sheetText);
  const [unlisted, setUnlisted] = useState(false);
  const [calling, setCalling] = useState(false);
  const form = useForm(Receiver, { name: '' }, ({ name }) => onReceived(name));
  const title = t.whoReceives(card.label);
  const call = (
    <>
      <Button icon="phone" label={t.callGuardian} onPress={() => setCalling(true)} />
      {calling && (
        <CallSheet student={{ ...card, name: card.label }} onClose={() => setCalling(false)} />
      )}
    </>
  );

  if (unlisted) {
    return (
      <FormSheet title={title} form={form} submitLabel={t.sendAlighting} onClose={onClose}>
        <Banner title={t.checkUnlisted} />
        {call}
        <FormField form={form} name="name" label={t.receiver} />
      </FormSheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {card.note !== '' && <Banner tone="neutral" icon="note" title={card.note} />}
      <Column gap={8}>
        {card.handoverTo?.map((name) => (
          <Button key={name} large kind="primary" label={name} onPress={() => onReceived(name)} />
        ))}
        <Button label={t.someoneElse} onPress={() => setUnlisted(true)} />
      </Column>
      <Text color="inkSoft">{t.nobodyCame}</Text>
      {call}
    </Sheet>
  );
}
