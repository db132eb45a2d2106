import type { DayException, Student } from '@pickup/core/contract/roster-entities';
import { seoulDay } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { NextSetupStep, SetupGuide } from '@/features/academy';
import { EXCEPTION_ICONS, useExceptionText } from '@/features/exceptions';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Column, Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/search-field';
import { Empty } from '@/ui/states';
import { Table, type TableColumn } from '@/ui/table';
import { Text } from '@/ui/text';
import { studentsText } from './text';
import { useStudentSearch } from './use-student-search';
import { useStudentWords } from './use-student-words';

interface StudentTableProps {
  /** In the order of their names. */
  students: readonly Student[];
  exceptions: readonly DayException[];
  onOpen: (student: Student) => void;
}

export function StudentTable({ students, exceptions, onOpen }: StudentTableProps): ReactNode {
  const t = useText(studentsText);
  const words = useStudentWords();
  const describe = useExceptionText();
  const [typed, setTyped] = useState('');
  const found = useStudentSearch(students, typed);
  const sharedNames = useMemo(
    () =>
      new Set(
        students.flatMap(({ name }, index) => (students[index - 1]?.name === name ? name : [])),
      ),
    [students],
  );
  const today = seoulDay(new Date());

  const ridesOf = ({ rides }: Student): string => rides.map(words.ride).join('\n') || t.noRoute;
  const namesakeMark = ({ name }: Student): ReactNode =>
    sharedNames.has(name) && <Chip icon="people" tone="caution" label={t.sameName} />;
  const marksOfToday = (student: Student): ReactNode =>
    exceptions
      .filter(({ studentId, fromDay }) => studentId === student.id && fromDay <= today)
      .map((exception) => (
        <Chip
          key={exception.id}
          icon={EXCEPTION_ICONS[exception.kind]}
          label={describe(exception)}
        />
      ));

  const columns: TableColumn<Student>[] = [
    {
      title: t.name,
      flex: 3,
      cell: (student) => (
        <Inline style={{ maxWidth: '100%' }}>
          <Text variant="strong">{student.name}</Text>
          {namesakeMark(student)}
        </Inline>
      ),
    },
    { title: t.grade, cell: ({ grade }) => grade },
    { title: t.rides, flex: 5, cell: ridesOf },
    {
      title: t.guardians,
      flex: 3,
      cell: ({ guardians }) => guardians.map(words.contact).join('\n'),
    },
    {
      title: t.today,
      flex: 2.5,
      cell: (student) => (
        <Inline gap={4} style={{ maxWidth: '100%' }}>
          {marksOfToday(student)}
        </Inline>
      ),
    },
  ];

  const header = (
    <Column>
      {students.length > 0 ? <NextSetupStep /> : <SetupGuide />}
      {students.length > 0 && (
        <Column gap={0}>
          <SearchField label={t.search} value={typed} onChange={setTyped} />
          <Inline>
            <Text variant="label" color="inkSoft" role="status" style={{ flexGrow: 1 }}>
              {t.count(found.length)}
            </Text>
            <Button
              kind="plain"
              icon="link"
              label={t.consentTitle}
              onPress={() => router.push('/admin/students/consent')}
            />
          </Inline>
        </Column>
      )}
    </Column>
  );

  return (
    <Table
      columns={columns}
      header={header}
      onOpen={onOpen}
      items={found}
      narrow={(student) => (
        <Row
          title={`${student.name}  ${student.grade}`}
          detail={ridesOf(student)}
          onPress={() => onOpen(student)}
        >
          <Inline gap={4}>
            {namesakeMark(student)}
            {marksOfToday(student)}
          </Inline>
        </Row>
      )}
      empty={
        students.length > 0 ? (
          <Empty icon="search" title={t.noMatch} />
        ) : (
          <Empty icon="people" title={t.none} message={t.noneAdvice} />
        )
      }
      footer={
        <Button
          kind="plain"
          label={t.deletedTitle}
          style={{ alignSelf: 'center', marginTop: 8 }}
          onPress={() => router.push('/admin/students/deleted')}
        />
      }
    />
  );
}
