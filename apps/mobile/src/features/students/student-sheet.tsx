import type { DayException } from '@pickup/core/contract/roster-entities';
import type { StudentOnDay } from '@pickup/core/contract/students';
import type { Versioned } from '@pickup/core/contract/version';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  EXCEPTION_ICONS,
  ExceptionList,
  ExceptionSheet,
  exceptionsText,
} from '@/features/exceptions';
import { ClassChangeButton } from '@/features/exceptions/on-demand';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { weekRidesOf } from './child-week';
import { StudentActions } from './student-actions';
import { handoverRuleOf } from './student-draft';
import { StudentForm } from './student-form';
import { studentsText } from './text';
import { useRosterDay, useRosterRoutes } from './use-roster-day';
import { useStudentWords } from './use-student-words';
import { WeekTable } from './week-cells';

const KINDS = ['absence', 'note', 'other_ride'] as const;

interface StudentSheetProps {
  student: Versioned<StudentOnDay>;
  exceptions: readonly DayException[];
  onClose: () => void;
}

export function StudentSheet({ student, exceptions, onClose }: StudentSheetProps): ReactNode {
  const t = useText(studentsText);
  const kindNames = useText(exceptionsText).kind;
  const common = useText(commonText);
  const words = useStudentWords();
  const { day, setDay } = useRosterDay();
  const rides = weekRidesOf(student.rides, useRosterRoutes());
  const { ridesChangeOn } = student;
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
        <ClassChangeButton student={student} day={day} style={{ flexGrow: 1 }} />
      </Inline>
      {ridesChangeOn && (
        <Banner icon="clock" title={t.changesOn(common.day(ridesChangeOn))}>
          <Button label={t.seeChange} onPress={() => setDay(ridesChangeOn)} />
        </Banner>
      )}
      <View>
        {student.rides.length > 0 ? (
          <WeekTable rides={rides} />
        ) : (
          <Row icon="van" title={t.noRoute} />
        )}
        <ExceptionList exceptions={exceptions} />
        {student.guardians.map((guardian) => (
          <Row
            key={guardian.id}
            icon="person"
            title={words.contact(guardian)}
            detail={words.wishes(guardian)}
          />
        ))}
        {student.note !== '' && <Row icon="note" title={student.note} />}
        {handover === 'alone' && <Row icon="walk" title={t.handoverRule.alone} />}
        {handover === 'named' && (
          <Row icon="people" title={t.handedTo(student.handoverTo?.join(', ') ?? '')} />
        )}
      </View>
      <StudentActions student={student} />
      {opened === 'form' && <StudentForm student={student} onClose={closeOpened} />}
      {opened && opened !== 'form' && (
        <ExceptionSheet kind={opened} student={student} day={day} onClose={closeOpened} />
      )}
    </Sheet>
  );
}
