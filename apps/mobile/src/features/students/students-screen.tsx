import { listExceptions } from '@pickup/core/contract/exceptions';
import { listStudents } from '@pickup/core/contract/students';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { keepPreviousData } from '@/shaken/react-query';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { useIsWide } from '@/ui/theme';
import { useSelection } from '@/ui/use-selection';
import { BatchBar } from './batch-bar';
import { StudentForm } from './student-form';
import { StudentList } from './student-list';
import { StudentSheet } from './student-sheet';
import { studentsText } from './text';
import { useRosterDay, useRosterRoutes } from './use-roster-day';

export function StudentsScreen(): ReactNode {
  const t = useText(studentsText);
  const wide = useIsWide();
  const { day } = useRosterDay();
  const query = useAnswer(listStudents, { query: { day } }, { placeholderData: keepPreviousData });
  // The table needs them too, and would only ask once the students had come.
  useRosterRoutes();
  const selection = useSelection(query.data ?? []);
  const { data: exceptions = [] } = useAnswer(listExceptions);
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const open = query.data?.find(({ id }) => id === openId);

  const grow = !wide && { flexGrow: 1 };
  const buttons = (
    <Inline>
      <Button
        icon="upload"
        label={t.import}
        style={grow}
        onPress={() => router.push('/admin/import')}
      />
      <Button
        kind={query.data?.length ? 'primary' : 'secondary'}
        icon="plus"
        label={t.add}
        style={grow}
        onPress={() => setAdding(true)}
      />
    </Inline>
  );

  return (
    <Screen
      title={t.title}
      width="full"
      scroll={false}
      actions={wide && buttons}
      footer={selection.chosen.length > 0 ? <BatchBar selection={selection} /> : !wide && buttons}
    >
      <Loaded query={query}>
        {(students) => (
          <StudentList
            selection={selection}
            students={students}
            exceptions={exceptions}
            onOpen={({ id }) => setOpenId(id)}
          />
        )}
      </Loaded>
      {adding && <StudentForm onClose={() => setAdding(false)} />}
      {open && (
        <StudentSheet
          student={open}
          exceptions={exceptions.filter(({ studentId }) => studentId === open.id)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}
