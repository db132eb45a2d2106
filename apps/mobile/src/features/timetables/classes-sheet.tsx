import {
  ClassInput,
  createClass,
  deleteClass,
  updateClass,
  type Class,
  type ListedTimetable,
} from '@pickup/core/contract/timetables';
import * as z from '@pickup/core/shaken/zod';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { change } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Button, IconButton } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { FieldRow } from '@/ui/field-row';
import { FormSheet } from '@/ui/form-sheet';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { RequiredTime } from '@/ui/typed-time';
import { useForm } from '@/ui/use-form';
import { timetablesText } from './text';

const ClassDraft = z
  .object({ name: ClassInput.shape.name, startTime: RequiredTime, endTime: RequiredTime })
  .pipe(ClassInput);

interface ClassFormProps {
  timetableId: string;
  lesson?: Class;
  onClose: () => void;
}

function ClassForm({ timetableId, lesson, onClose }: ClassFormProps): ReactNode {
  const t = useText(timetablesText);
  const { name = '', startTime = '', endTime = '' } = lesson ?? {};
  const form = useForm(ClassDraft, { name, startTime, endTime }, async (body) => {
    await (lesson
      ? change(updateClass, { params: { id: lesson.id }, body })
      : change(createClass, { params: { id: timetableId }, body }));
    onClose();
  });
  return (
    <FormSheet title={name || t.addClass} form={form} onClose={onClose}>
      <FormField form={form} name="name" label={t.className} autoFocus={!lesson} />
      <FieldRow>
        <FormField form={form} name="startTime" label={t.classStart} inputMode="numeric" />
        <FormField form={form} name="endTime" label={t.classEnd} inputMode="numeric" />
      </FieldRow>
      {lesson && (
        <Text variant="small" color="inkSoft">
          {t.classHint}
        </Text>
      )}
    </FormSheet>
  );
}

interface ClassesSheetProps {
  timetable: ListedTimetable;
  onClose: () => void;
}

export function ClassesSheet({ timetable, onClose }: ClassesSheetProps): ReactNode {
  const t = useText(timetablesText);
  const common = useText(commonText);
  const [editing, setEditing] = useState<{ lesson?: Class }>();
  const [deleting, setDeleting] = useState<Class>();
  return (
    <Sheet
      title={`${t.nameOf(timetable)} · ${t.classes}`}
      footer={<Button icon="plus" label={t.addClass} onPress={() => setEditing({})} />}
      onClose={onClose}
    >
      <View>
        {timetable.classes.length === 0 && <Text color="inkSoft">{t.noClasses}</Text>}
        {timetable.classes.map((lesson) => (
          <Row
            key={lesson.id}
            icon="school"
            title={lesson.name}
            detail={`${lesson.startTime} – ${lesson.endTime}`}
            end={
              <IconButton
                icon="trash"
                label={`${common.delete}: ${lesson.name}`}
                onPress={() => setDeleting(lesson)}
              />
            }
            onPress={() => setEditing({ lesson })}
          />
        ))}
      </View>
      {editing && (
        <ClassForm timetableId={timetable.id} {...editing} onClose={() => setEditing(undefined)} />
      )}
      {deleting && (
        <ConfirmSheet
          danger
          title={`${deleting.name} · ${common.delete}`}
          message={t.deleteClassAdvice}
          confirmLabel={common.delete}
          onConfirm={() => change(deleteClass, { params: { id: deleting.id } })}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Sheet>
  );
}
