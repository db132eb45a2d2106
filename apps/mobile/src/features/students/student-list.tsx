import type { DayException } from '@pickup/core/contract/roster-entities';
import type { StudentOnDay } from '@pickup/core/contract/students';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NextSetupStep, SetupGuide } from '@/features/academy';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Column, Inline } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { useSearchText } from '@/ui/use-search-text';
import type { Selection } from '@/ui/use-selection';
import { RosterFilters, useRouteInView } from './roster-filters';
import { StudentTable } from './student-table';
import { studentsText } from './text';
import { useStudentSearch } from './use-student-search';

interface StudentListProps {
  /** In the order of their names. */
  students: readonly StudentOnDay[];
  exceptions: readonly DayException[];
  selection: Selection<StudentOnDay>;
  onOpen: (student: StudentOnDay) => void;
}

/** The table of students, with the means to narrow it. */
export function StudentList(props: StudentListProps): ReactNode {
  const { students, selection } = props;
  const t = useText(studentsText);
  const wide = useIsWide();
  const route = useRouteInView();
  const [typed, setTyped] = useSearchText();
  const matching = useStudentSearch(students, typed);
  const found = route
    ? matching.filter(({ rides }) => rides.some(({ routeId }) => routeId === route.id))
    : matching;

  const tools = (
    <Column>
      <NextSetupStep />
      <Column gap={0}>
        <Inline>
          <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: 280 }}>
            <SearchField label={t.search} value={typed} onChange={setTyped} />
          </View>
          <RosterFilters />
        </Inline>
        <Inline gap={0} style={wide && { paddingLeft: 12 }}>
          <Checkbox
            hideLabel
            label={t.chooseAll(found.length)}
            disabled={found.length === 0}
            checked={found.length > 0 && found.every(selection.has)}
            onChange={(ticked) => selection.set(found, ticked)}
          />
          <Text variant="label" color="inkSoft" role="status" style={{ flexGrow: 1 }}>
            {t.count(found.length)}
          </Text>
          <Button
            kind="plain"
            icon={wide ? 'link' : undefined}
            label={t.consentTitle}
            onPress={() => router.push('/admin/students/consent')}
          />
          <Button
            kind="plain"
            icon={wide ? 'trash' : undefined}
            label={t.deletedTitle}
            onPress={openDeleted}
          />
        </Inline>
      </Column>
    </Column>
  );

  const nobody = (
    <Empty icon="people" title={t.none} message={t.noneAdvice}>
      <Button kind="plain" label={t.deletedTitle} onPress={openDeleted} />
    </Empty>
  );

  return (
    <StudentTable
      {...props}
      found={found}
      header={students.length > 0 ? tools : <SetupGuide />}
      empty={students.length > 0 ? <Empty icon="search" title={t.noMatch} /> : nobody}
      footer={
        <Text variant="small" color="inkSoft" style={{ marginTop: 16 }}>
          {found.length > 0 && t.weekLegend}
        </Text>
      }
    />
  );
}

const openDeleted = (): void => router.push('/admin/students/deleted');
