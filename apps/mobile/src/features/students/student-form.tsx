import type { Student } from '@pickup/core/contract/roster-entities';
import { createStudent, StudentInput, updateStudent } from '@pickup/core/contract/students';
import { formatMobile } from '@pickup/core/phone';
import type { ReactNode } from 'react';
import { change } from '@/api/queries';
import { commonText, useText } from '@/text';
import { FieldRow } from '@/ui/field-row';
import { FormSheet } from '@/ui/form-sheet';
import { FormField } from '@/ui/text-field';
import { toast } from '@/ui/toast';
import { useForm } from '@/ui/use-form';
import { GuardianFields, NEW_GUARDIAN } from './guardian-fields';
import { RideFields } from './ride-fields';
import { studentsText } from './text';

export function StudentForm({
  student,
  onClose,
}: {
  student?: Student;
  onClose: () => void;
}): ReactNode {
  const t = useText(studentsText);
  const { saved } = useText(commonText);
  const guardians = student?.guardians.map((guardian) => ({
    ...guardian,
    phone: formatMobile(guardian.phone),
  })) ?? [NEW_GUARDIAN];
  const form = useForm(
    StudentInput,
    { name: '', grade: '', rides: [], ...student, guardians },
    async (body) => {
      await (student
        ? change(updateStudent, { params: { id: student.id }, body })
        : change(createStudent, { body }));
      onClose();
      toast(saved);
    },
  );

  return (
    <FormSheet title={student ? t.editTitle : t.add} {...{ form, onClose }}>
      <FieldRow>
        <FormField form={form} name="name" label={t.name} autoFocus={!student} />
        <FormField form={form} name="grade" label={t.grade} />
      </FieldRow>
      <GuardianFields form={form} />
      <RideFields form={form} />
    </FormSheet>
  );
}
