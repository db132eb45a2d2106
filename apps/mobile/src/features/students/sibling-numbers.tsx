import type { Student } from '@pickup/core/contract/roster-entities';
import { getStudent, updateStudent } from '@pickup/core/contract/students';
import { formatMobile } from '@pickup/core/phone';
import {
  correctedNumbers,
  withCorrections,
  type Correction,
} from '@pickup/core/roster/corrected-numbers';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { change } from '@/api/queries';
import { commonText, defineText, useText } from '@/text';
import { Checkbox } from '@/ui/checkbox';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

const text = defineText({
  ko: {
    title: '형제자매의 번호도 바꿀까요?',
    advice:
      '이전 번호가 아래 학생에게도 등록되어 있습니다. 그대로 두면 그 번호로 알림과 링크가 계속 갑니다.',
    confirm: '함께 바꾸기',
  },
  en: {
    title: 'Change the siblings’ number too?',
    advice:
      'These students still have the old number. Unless it is changed, their notices and links go on reaching it.',
    confirm: 'Change theirs too',
  },
});

export interface SiblingOffer {
  siblings: Student[];
  corrections: Correction[];
}

/** The other children who have a number that this save has replaced; null if there are none. */
export function offerAfter(
  before: Student,
  after: Student,
  roster: readonly Student[],
): SiblingOffer | null {
  const corrections = correctedNumbers(before.guardians, after.guardians);
  const oldNumbers = corrections.map(({ from }) => from);
  const siblings = roster.filter(
    ({ id, guardians }) =>
      id !== after.id && guardians.some(({ phone }) => oldNumbers.includes(phone)),
  );
  return siblings.length > 0 ? { siblings, corrections } : null;
}

/** A number that was wrong for one child is probably wrong for all who share it. */
export function SiblingNumbers({
  siblings,
  corrections,
  onClose,
}: SiblingOffer & { onClose: () => void }): ReactNode {
  const t = useText(text);
  const { saved } = useText(commonText);
  const [chosenIds, setChosenIds] = useState(siblings.map(({ id }) => id));

  async function correct(): Promise<void> {
    for (const id of chosenIds) {
      const student = await call(getStudent, { params: { id } });
      const guardians = withCorrections(student.guardians, corrections);
      await change(updateStudent, { params: { id }, body: { ...student, guardians } });
    }
  }

  return (
    <ConfirmSheet
      title={t.title}
      message={t.advice}
      confirmLabel={t.confirm}
      onConfirm={correct}
      onDone={() => toast(saved)}
      onClose={onClose}
    >
      {corrections.map(({ from, to }) => (
        <Text key={from} variant="strong">{`${formatMobile(from)} → ${formatMobile(to)}`}</Text>
      ))}
      {siblings.map(({ id, name, grade }) => (
        <Checkbox
          key={id}
          label={`${name} ${grade}`.trim()}
          checked={chosenIds.includes(id)}
          onChange={(on) =>
            setChosenIds(on ? [...chosenIds, id] : chosenIds.filter((it) => it !== id))
          }
        />
      ))}
    </ConfirmSheet>
  );
}
