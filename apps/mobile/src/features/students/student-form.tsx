import type { Student } from '@pickup/core/contract/roster-entities';
import {
  createStudent,
  getStudent,
  listStudents,
  updateStudent,
} from '@pickup/core/contract/students';
import type { Versioned } from '@pickup/core/contract/version';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { change, useAnswer } from '@/api/queries';
import { FromDayField } from '@/features/timetables';
import { commonText, useText } from '@/text';
import { FieldRow } from '@/ui/field-row';
import { FormSheet } from '@/ui/form-sheet';
import { FormField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useEditForm } from '@/ui/use-edit-form';
import { FormPart } from './form-part';
import { GuardianFields } from './guardian-fields';
import { HandoverFields } from './handover-fields';
import { RideFields } from './ride-fields';
import { offerAfter, SiblingNumbers, type SiblingOffer } from './sibling-numbers';
import { draftOfStudent, StudentDraft } from './student-draft';
import { studentsText } from './text';
import { useRosterDay } from './use-roster-day';

export function StudentForm({
  student,
  onClose,
}: {
  student?: Versioned<Student>;
  onClose: () => void;
}): ReactNode {
  const t = useText(studentsText);
  const { saved } = useText(commonText);
  const { day } = useRosterDay();
  const [offer, setOffer] = useState<SiblingOffer | null>(null);
  const { data: roster = [] } = useAnswer(listStudents, { query: { day } });
  const [fromDay, setFromDay] = useState<string | null>(null);
  const form = useEditForm(StudentDraft, {
    saved: student,
    draftOf: draftOfStudent,
    reload: ({ id }) => call(getStudent, { params: { id }, query: { day } }),
    save(values) {
      const body = { ...values, day, fromDay: fromDay ?? undefined };
      return student
        ? change(updateStudent, { params: { id: student.id }, body })
        : change(createStudent, { body });
    },
    onSaved(after, before) {
      const due = before && after && offerAfter(before, after, roster);
      if (due) setOffer(due);
      else onClose();
      toast(saved);
    },
  });

  if (offer) return <SiblingNumbers {...offer} onClose={onClose} />;
  return (
    <FormSheet title={student ? t.editTitle : t.add} form={form} onClose={onClose}>
      <FieldRow>
        <FormField form={form} name="name" label={t.name} autoFocus={!student} />
        <FormField form={form} name="grade" label={t.grade} />
      </FieldRow>
      <GuardianFields form={form} />
      <RideFields form={form} />
      <FromDayField edited="rides" value={fromDay} onChange={setFromDay} />
      <FormPart title={t.forTheCrew}>
        <FormField form={form} name="note" label={t.note} hint={t.noteHint} />
        <HandoverFields form={form} />
      </FormPart>
    </FormSheet>
  );
}
