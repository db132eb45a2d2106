import { listStudents } from '@pickup/core/contract/students';
import { fullName, namesakeMarks } from '@pickup/core/namesakes';
import { formatMobile } from '@pickup/core/phone';
import { nameSearch } from '@pickup/core/search';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { PickerField } from '@/ui/field';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { noticeText } from './text';

const MOST_SHOWN = 20;

type Choose = (student?: { id: string; name: string }) => void;

function StudentSearch({ onChoose }: { onChoose: Choose }): ReactNode {
  const t = useText(noticeText);
  const [typed, setTyped] = useState('');
  const query = useAnswer(listStudents);
  const matches = useMemo(() => nameSearch(query.data ?? []), [query.data])(typed);
  const marks = useMemo(() => namesakeMarks(query.data ?? []), [query.data]);
  return (
    <>
      <SearchField label={t.searchStudents} value={typed} onChange={setTyped} />
      <Loaded query={query}>
        {() => (
          <View>
            {typed === '' && <Row title={t.all} onPress={() => onChoose()} />}
            {matches.slice(0, MOST_SHOWN).map((student) => (
              <Row
                key={student.id}
                title={student.name}
                detail={[student.grade, ...student.guardians.map((it) => formatMobile(it.phone))]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => onChoose({ id: student.id, name: fullName(student, marks) })}
              />
            ))}
            {matches.length === 0 && <Text color="inkSoft">{t.noStudent}</Text>}
          </View>
        )}
      </Loaded>
    </>
  );
}

interface StudentFilterProps {
  value: string | undefined;
  onChange: (studentId: string | undefined) => void;
}

export function StudentFilter({ value, onChange }: StudentFilterProps): ReactNode {
  const t = useText(noticeText);
  const [open, setOpen] = useState(false);
  const [name, setName] = useState('');
  const choose: Choose = (student) => {
    setOpen(false);
    setName(student?.name ?? '');
    onChange(student?.id);
  };
  return (
    <>
      <PickerField
        label={t.student}
        shown={value ? name : t.all}
        icon="search"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t.student} onClose={() => setOpen(false)}>
          <StudentSearch onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}
