import type { Student } from '@pickup/core/contract/roster-entities';
import { expect, test } from 'vitest';
import { mergeEdits } from '@/ui/merge-edits';
import { draftOfStudent, StudentDraft } from './student-draft';

const [OLD, NEW] = ['+821000001001', '+821000001002'];

function draft(phone: string, linkConsent: boolean) {
  const guardians: Student['guardians'] = [
    { id: '', name: '박지영', phone, mutedTypes: [], linkConsent },
  ];
  const student: Partial<Student> = { name: '김민준', grade: '', guardians, rides: [] };
  return draftOfStudent(student as Student);
}

test('a consent ticked here does not pass to the number that someone else put in its place', () => {
  const { value } = mergeEdits({
    opened: draft(OLD, false),
    mine: draft(OLD, true),
    theirs: draft(NEW, false),
  });
  expect(StudentDraft.parse(value).guardians).toMatchObject([{ phone: NEW, linkConsent: false }]);
});

test('retyping the same number keeps its consent', () => {
  const retyped = draft(OLD, true);
  retyped.guardians[0]!.phone = '01000001001';
  expect(StudentDraft.parse(retyped).guardians).toMatchObject([{ phone: OLD, linkConsent: true }]);
});

test('a handover rule whose last names were removed on two screens is not saved as "alone"', () => {
  const handedTo = (...names: string[]): StudentDraft => ({
    ...draft(OLD, false),
    handover: 'named',
    receivers: names.map((name) => ({ name, savedAs: { name } })),
  });
  const opened = handedTo('엄마', '할머니');
  expect(StudentDraft.parse(opened).handoverTo).toEqual(['엄마', '할머니']);
  const { value } = mergeEdits({ opened, mine: handedTo('엄마'), theirs: handedTo('할머니') });
  expect(StudentDraft.safeParse(value).error?.issues).toMatchObject([{ path: ['handover'] }]);
});
