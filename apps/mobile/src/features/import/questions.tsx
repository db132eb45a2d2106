import { inSheetOrder, MAX_ANSWERS, rowKey } from '@pickup/core/contract/roster-files';
import { formatMobile } from '@pickup/core/phone';
import type { ReactNode } from 'react';
import { useStudentWords } from '@/features/students';
import { useText } from '@/text';
import { Choice } from '@/ui/choice';
import { Section } from '@/ui/layout';
import { importText } from './text';
import type { PreviewProps, Question } from './use-import';

/** A row may name several children, each with a question. */
const keyOf = (question: Question): string =>
  [rowKey(question), question.namesakes[0]?.name].join();

/** Rows that wait for the administrator's word. An answered one stays, so that it can be changed. */
export function Questions({ result, choices: { answered }, choose }: PreviewProps): ReactNode {
  const t = useText(importText);
  const { contact } = useStudentWords();
  const byKey = new Map<string, Question>(
    [...result.questions, ...answered].map((it) => [keyOf(it), it]),
  );
  const questions = [...byKey.values()].sort(inSheetOrder).slice(0, MAX_ANSWERS);
  if (questions.length === 0) return null;

  return (
    <Section title={t.questions}>
      {questions.map((question) => {
        const { row, phones, namesakes } = question;
        const known = namesakes.map(({ id, grade, guardians }) => ({
          value: id,
          label: t.same([grade, ...guardians.map(contact)].filter(Boolean).join(', ')),
        }));
        const others = answered.filter((other) => keyOf(other) !== keyOf(question));
        return (
          <Choice
            key={keyOf(question)}
            label={[t.rowNumber(row), namesakes[0]?.name, ...phones.map(formatMobile)].join(' ')}
            options={phones.length > 0 ? [...known, { value: 'new', label: t.different }] : known}
            value={question.answer}
            onChange={(answer) => choose({ answered: [...others, { ...question, answer }] })}
          />
        );
      })}
    </Section>
  );
}
