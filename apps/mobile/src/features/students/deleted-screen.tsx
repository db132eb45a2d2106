import { restoreStudent } from '@pickup/core/contract/restoration';
import type { Student } from '@pickup/core/contract/roster-entities';
import { listDeletedStudents } from '@pickup/core/contract/students';
import { useState, type ReactNode } from 'react';
import { change, useAnswer } from '@/api/queries';
import { useMutation } from '@/shaken/react-query';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Empty, Loaded } from '@/ui/states';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { StudentActions } from './student-actions';
import { studentsText } from './text';
import { useStudentSearch } from './use-student-search';
import { useStudentWords } from './use-student-words';

export function DeletedScreen(): ReactNode {
  const t = useText(studentsText);
  const { contact } = useStudentWords();
  const query = useAnswer(listDeletedStudents);
  const [typed, setTyped] = useState('');
  const found = useStudentSearch(query.data ?? [], typed);
  const [openId, setOpenId] = useState<string>();
  const open = query.data?.find(({ id }) => id === openId);
  const restoring = useMutation({
    mutationFn: (id: string) => change(restoreStudent, { params: { id } }),
    onSuccess: ({ name, rides }) =>
      toast(rides.length > 0 ? t.restored(name) : t.restoredWithoutRides(name)),
  });

  const contacts = ({ guardians }: Student): string => guardians.map(contact).join('\n');
  const restoreButton = ({ id, name }: Student): ReactNode => (
    <Button
      icon="undo"
      label={t.restore}
      aria-label={`${t.restore}: ${name}`}
      disabled={restoring.isPending}
      onPress={() => restoring.mutate(id)}
    />
  );

  return (
    <Screen
      title={t.deletedTitle}
      back="/admin/students"
      scroll={false}
      footer={restoring.error && <ErrorBanner error={restoring.error} />}
    >
      <Loaded query={query}>
        {(students) => (
          <Table
            items={found}
            header={
              <Column>
                <Text color="inkSoft">{t.deletedAdvice}</Text>
                {students.length > 0 && (
                  <SearchField label={t.searchDeleted} value={typed} onChange={setTyped} />
                )}
              </Column>
            }
            columns={[
              { title: t.name, cell: ({ name }) => name },
              { title: t.grade, cell: ({ grade }) => grade },
              { title: t.guardians, flex: 2, cell: contacts },
              { title: '', cell: restoreButton },
            ]}
            narrow={(student) => (
              <Row
                title={student.name}
                detail={contacts(student)}
                end={restoreButton(student)}
                onPress={() => setOpenId(student.id)}
              />
            )}
            empty={<Empty icon="people" title={students.length > 0 ? t.noMatch : t.noneDeleted} />}
            onOpen={({ id }) => setOpenId(id)}
          />
        )}
      </Loaded>
      {open && (
        <Sheet title={open.name} onClose={() => setOpenId(undefined)}>
          <StudentActions student={open} />
        </Sheet>
      )}
    </Screen>
  );
}
