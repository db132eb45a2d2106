import { MAX_ANSWERS } from '@pickup/core/contract/roster-files';
import { formatMobile } from '@pickup/core/phone';
import type { ReactNode } from 'react';
import { useStudentWords } from '@/features/students';
import { useText } from '@/text';
import { Choice } from '@/ui/choice';
import { Section } from '@/ui/layout';
import { importText } from './text';
import type { Question } from './use-import';

interface QuestionsProps {
  open: Question[];
  answered: Question[];
  onChange: (answered: Question[]) => void;
}

/** Rows that wait for the administrator's word. An answered one stays, so that it can be changed. */
export function Questions({ open, answered, onChange }: QuestionsProps): ReactNode {
  const t = useText(importText);
  const { contact } = useStudentWords();
  const byRow = new Map([...open, ...answered].map((question) => [question.row, question]));
  const questions = [...byRow.values()].sort((a, b) => a.row - b.row).slice(0, MAX_ANSWERS);
  if (questions.length === 0) return null;

  return (
    <Section title={t.questions}>
      {questions.map((question) => {
        const { row, phones, namesakes } = question;
        const known = namesakes.map(({ id, grade, guardians }) => ({
          value: id,
          label: t.same([grade, ...guardians.map(contact)].filter(Boolean).join(', ')),
        }));
        return (
          <Choice
            key={row}
            label={t.question(row, namesakes[0]?.name ?? '', phones.map(formatMobile).join(', '))}
            options={[...known, { value: 'new', label: t.different }]}
            value={question.answer}
            onChange={(answer) =>
              onChange([...answered.filter((other) => other.row !== row), { ...question, answer }])
            }
          />
        );
      })}
    </Section>
  );
}
