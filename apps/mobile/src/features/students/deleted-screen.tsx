import type { Student } from '@pickup/core/contract/roster-entities';
import { listDeletedStudents } from '@pickup/core/contract/students';
import { useState, type ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Empty, Loaded } from '@/ui/states';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { StudentActions } from './student-actions';
import { studentsText } from './text';
import { useStudentWords } from './use-student-words';

export function DeletedScreen(): ReactNode {
  const t = useText(studentsText);
  const { contact } = useStudentWords();
  const query = useAnswer(listDeletedStudents);
  const [openId, setOpenId] = useState<string>();
  const open = query.data?.find(({ id }) => id === openId);
  const contacts = ({ guardians }: Student): string => guardians.map(contact).join('\n');

  return (
    <Screen title={t.deletedTitle} back="/admin/students" scroll={false}>
      <Loaded query={query}>
        {(students) => (
          <Table
            items={students}
            header={<Text color="inkSoft">{t.deletedAdvice}</Text>}
            columns={[
              { title: t.name, cell: ({ name }) => name },
              { title: t.grade, cell: ({ grade }) => grade },
              { title: t.guardians, flex: 2, cell: contacts },
            ]}
            narrow={(student) => (
              <Row
                title={student.name}
                detail={contacts(student)}
                onPress={() => setOpenId(student.id)}
              />
            )}
            empty={<Empty icon="people" title={t.noneDeleted} />}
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
