import { listExceptions } from '@pickup/core/contract/exceptions';
import { listStudents } from '@pickup/core/contract/students';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { useIsWide } from '@/ui/theme';
import { StudentForm } from './student-form';
import { StudentSheet } from './student-sheet';
import { StudentTable } from './student-table';
import { studentsText } from './text';

export function StudentsScreen(): ReactNode {
  const t = useText(studentsText);
  const wide = useIsWide();
  const query = useAnswer(listStudents);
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
      footer={!wide && buttons}
    >
      <Loaded query={query}>
        {(students) => (
          <StudentTable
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
