import {
  getLadder,
  LadderSettings,
  setLadder,
  type SavedLadder,
} from '@pickup/core/contract/ladder';
import { formatMobile } from '@pickup/core/phone';
import * as z from '@pickup/core/shaken/zod';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { change, useAnswer } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form-sheet';
import { Inline, Section } from '@/ui/layout';
import { MinutesField } from '@/ui/minutes-field';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useEditForm } from '@/ui/use-edit-form';
import { ladderText } from './text';

/** Two empty fields mean that there is no emergency contact. */
const Draft = LadderSettings.extend({
  emergencyContact: z
    .object({ name: z.string().trim(), phone: z.string().trim() })
    .transform((typed) => (typed.name || typed.phone ? typed : null))
    .pipe(LadderSettings.shape.emergencyContact),
});

const draftOf = ({
  crew,
  escalation,
  calls,
  emergencyContact: contact,
}: SavedLadder): z.input<typeof Draft> => ({
  crew,
  escalation,
  calls,
  emergencyContact: {
    name: contact?.name ?? '',
    phone: contact ? formatMobile(contact.phone) : '',
  },
});

const TIMES = ['crew', 'escalation', 'calls'] as const;

function LadderSheet({ ladder, onClose }: { ladder: SavedLadder; onClose: () => void }): ReactNode {
  const t = useText(ladderText);
  const { saved } = useText(commonText);
  const form = useEditForm(Draft, {
    saved: ladder,
    draftOf,
    reload: () => call(getLadder),
    save: (body) => change(setLadder, { body }),
    onSaved() {
      onClose();
      toast(saved);
    },
  });
  return (
    <FormSheet title={t.title} form={form} submitLabel={t.save} onClose={onClose}>
      {TIMES.map((name) => (
        <MinutesField key={name} form={form} name={name} label={t.time[name]} />
      ))}
      <FormField form={form} name="emergencyContact.name" label={t.contactName} />
      <FormField form={form} name="emergencyContact.phone" label={t.contactPhone} inputMode="tel" />
    </FormSheet>
  );
}

function Summary({ ladder }: { ladder: SavedLadder }): ReactNode {
  const t = useText(ladderText);
  const { name, phone } = draftOf(ladder).emergencyContact;
  const lines = TIMES.map((time) => ({ label: t.time[time], value: String(ladder[time]) }));
  lines.push({ label: t.contact, value: name ? `${name} ${phone}` : t.noContact });
  return (
    <>
      {lines.map(({ label, value }) => (
        <Inline key={label}>
          <Text style={{ flex: 1 }}>{label}</Text>
          <Text variant="strong">{value}</Text>
        </Inline>
      ))}
      {!ladder.canCall && <Banner tone="neutral" title={t.noCalls} />}
      {!ladder.canPush && <Banner tone="neutral" title={t.noPush} />}
    </>
  );
}

/** A whole section, with its title. */
export function LadderForm(): ReactNode {
  const t = useText(ladderText);
  const { edit } = useText(commonText);
  const query = useAnswer(getLadder);
  const [editing, setEditing] = useState(false);
  return (
    <Section
      title={t.title}
      action={
        <Button
          icon="edit"
          label={edit}
          aria-label={`${edit}: ${t.title}`}
          onPress={() => setEditing(true)}
        />
      }
    >
      <Text variant="small" color="inkSoft">
        {t.about}
      </Text>
      <Loaded query={query}>{(ladder) => <Summary ladder={ladder} />}</Loaded>
      {editing && query.data && (
        <LadderSheet ladder={query.data} onClose={() => setEditing(false)} />
      )}
    </Section>
  );
}
