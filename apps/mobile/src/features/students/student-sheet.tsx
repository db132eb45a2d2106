import type { DayException, Student } from '@pickup/core/contract/roster-entities';
import type { Versioned } from '@pickup/core/contract/version';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  EXCEPTION_ICONS,
  ExceptionList,
  ExceptionSheet,
  exceptionsText,
} from '@/features/exceptions';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { StudentActions } from './student-actions';
import { handoverRuleOf } from './student-draft';
import { StudentForm } from './student-form';
import { studentsText } from './text';
import { useStudentWords } from './use-student-words';

const KINDS = ['absence', 'note', 'other_ride'] as const;

interface StudentSheetProps {
  student: Versioned<Student>;
  exceptions: readonly DayException[];
  onClose: () => void;
}

export function StudentSheet({ student, exceptions, onClose }: StudentSheetProps): ReactNode {
  const t = useText(studentsText);
  const kindNames = useText(exceptionsText).kind;
  const words = useStudentWords();
  const [opened, setOpened] = useState<'form' | (typeof KINDS)[number]>();
  const handover = handoverRuleOf(student);
  const closeOpened = (): void => setOpened(undefined);

  return (
    <Sheet
      title={`${student.name} ${student.grade}`.trim()}
      onClose={onClose}
      footer={
        <Button kind="primary" icon="edit" label={t.editTitle} onPress={() => setOpened('form')} />
      }
    >
      <Inline role="group" aria-label={t.exceptions}>
        {KINDS.map((kind) => (
          <Button
            key={kind}
            icon={EXCEPTION_ICONS[kind]}
            label={kindNames[kind]}
            style={{ flexGrow: 1 }}
            onPress={() => setOpened(kind)}
          />
        ))}
      </Inline>
      <View>
        <ExceptionList exceptions={exceptions} />
        {student.guardians.map((guardian) => (
          <Row
            key={guardian.id}
            icon="person"
            title={words.contact(guardian)}
            detail={words.wishes(guardian)}
          />
        ))}
        <Row icon="van" title={student.rides.map(words.ride).join('\n') || t.noRoute} />
        {student.note !== '' && <Row icon="note" title={student.note} />}
        {handover === 'alone' && <Row icon="walk" title={t.handoverRule.alone} />}
        {handover === 'named' && (
          <Row icon="people" title={t.handedTo(student.handoverTo?.join(', ') ?? '')} />
        )}
      </View>
      <StudentActions student={student} />
      {opened === 'form' && <StudentForm student={student} onClose={closeOpened} />}
      {opened && opened !== 'form' && (
        <ExceptionSheet kind={opened} student={student} onClose={closeOpened} />
      )}
    </Sheet>
  );
}
