import type { DayException } from '@pickup/core/contract/roster-entities';
import type { StudentOnDay } from '@pickup/core/contract/students';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { EXCEPTION_ICONS, useExceptionText } from '@/features/exceptions';
import { commonText, useText } from '@/text';
import { Checkbox } from '@/ui/checkbox';
import { Chip } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Table, type TableColumn } from '@/ui/table';
import { Text } from '@/ui/text';
import type { Selection } from '@/ui/use-selection';
import { weekdaysShown, weekRidesOf, type WeekRide } from './child-week';
import { studentsText } from './text';
import { useRosterDay, useRosterRoutes } from './use-roster-day';
import { useStudentWords } from './use-student-words';
import { DayTimes, WeekStrip } from './week-cells';

const DAY_WIDTH = 54;

interface StudentTableProps {
  /** All of them, in the order of their names. */
  students: readonly StudentOnDay[];
  found: readonly StudentOnDay[];
  exceptions: readonly DayException[];
  selection: Selection<StudentOnDay>;
  onOpen: (student: StudentOnDay) => void;
  header: ReactElement;
  empty: ReactElement;
  footer: ReactElement;
}

export function StudentTable(props: StudentTableProps): ReactNode {
  const { students, found, exceptions, selection, onOpen, ...parts } = props;
  const t = useText(studentsText);
  const common = useText(commonText);
  const { contact } = useStudentWords();
  const describe = useExceptionText();
  const { day } = useRosterDay();
  const routes = useRosterRoutes();
  const weekdays = useMemo(() => weekdaysShown(students.flatMap(({ rides }) => rides)), [students]);
  const sharedNames = useMemo(
    () =>
      new Set(
        students.flatMap(({ name }, index) => (students[index - 1]?.name === name ? name : [])),
      ),
    [students],
  );

  const weekOf = ({ rides }: StudentOnDay): WeekRide[] => weekRidesOf(rides, routes);

  function stopsOf(student: StudentOnDay): string {
    if (student.rides.length === 0) return t.noRoute;
    return [...new Set(weekOf(student).map((it) => it.stopName || it.route.name))].join(' · ');
  }

  const marksOf = ({ id, name, ridesChangeOn }: StudentOnDay): ReactNode => (
    <>
      {sharedNames.has(name) && <Chip icon="people" tone="caution" label={t.sameName} />}
      {ridesChangeOn && <Chip icon="clock" label={t.changesOn(common.day(ridesChangeOn))} />}
      {exceptions
        .filter((it) => it.studentId === id && it.fromDay <= day && day <= it.toDay)
        .map((it) => (
          <Chip key={it.id} icon={EXCEPTION_ICONS[it.kind]} label={describe(it)} />
        ))}
    </>
  );

  const tickOf = (student: StudentOnDay): ReactElement => (
    <Checkbox
      hideLabel
      label={`${student.name} ${student.grade}`.trim()}
      checked={selection.has(student)}
      onChange={(ticked) => selection.set([student], ticked)}
    />
  );

  const columns: TableColumn<StudentOnDay>[] = [
    {
      title: t.name,
      flex: 4,
      cell: (student) => (
        <Inline style={{ maxWidth: '100%', rowGap: 4 }}>
          <Text variant="strong">{student.name}</Text>
          <Text variant="small" color="inkSoft">
            {student.grade}
          </Text>
          {marksOf(student)}
        </Inline>
      ),
    },
    ...weekdays.map((weekday) => ({
      title: common.weekday(weekday),
      width: DAY_WIDTH,
      cell: (student: StudentOnDay) => <DayTimes rides={weekOf(student)} weekday={weekday} />,
    })),
    { title: t.stop, flex: 4, cell: stopsOf },
    { title: t.guardians, flex: 4, cell: ({ guardians }) => guardians.map(contact).join('\n') },
  ];

  return (
    <Table
      {...parts}
      items={found}
      columns={columns}
      tick={tickOf}
      onOpen={onOpen}
      narrow={(student) => (
        <View style={{ flexDirection: 'row', alignItems: 'flex-start' }}>
          {tickOf(student)}
          <View style={{ flex: 1 }}>
            <Row
              title={`${student.name}  ${student.grade}`}
              detail={stopsOf(student)}
              onPress={() => onOpen(student)}
            >
              {student.rides.length > 0 && <WeekStrip rides={weekOf(student)} />}
              <Inline gap={4}>{marksOf(student)}</Inline>
            </Row>
          </View>
        </View>
      )}
    />
  );
}
