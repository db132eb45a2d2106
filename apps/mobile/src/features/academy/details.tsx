import {
  AcademyDetails,
  getAcademy,
  updateAcademy,
  type Academy,
} from '@pickup/core/contract/academy';
import { formatPhone } from '@pickup/core/phone';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { change } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form-sheet';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { FormField } from '@/ui/text-field';
import { useEditForm } from '@/ui/use-edit-form';
import { academyText } from './text';

function DetailsForm({ academy, onClose }: { academy: Academy; onClose: () => void }): ReactNode {
  const t = useText(academyText);
  const form = useEditForm(AcademyDetails, {
    saved: academy,
    draftOf: ({ name, phone }) => ({ name, phone: formatPhone(phone) }),
    reload: () => call(getAcademy),
    save: (body) => change(updateAcademy, { body }),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t.details} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t.name} hint={t.nameHint} />
      <FormField form={form} name="phone" label={t.phone} hint={t.phoneHint} inputMode="tel" />
    </FormSheet>
  );
}

export function Details({ academy }: { academy: Academy }): ReactNode {
  const t = useText(academyText);
  const { edit } = useText(commonText);
  const [editing, setEditing] = useState(false);
  return (
    <Section
      title={t.details}
      action={
        <Button
          icon="edit"
          label={edit}
          aria-label={`${edit}: ${t.details}`}
          onPress={() => setEditing(true)}
        />
      }
    >
      <Row icon="school" title={academy.name} detail={formatPhone(academy.phone) || t.noPhone} />
      {editing && <DetailsForm academy={academy} onClose={() => setEditing(false)} />}
    </Section>
  );
}
