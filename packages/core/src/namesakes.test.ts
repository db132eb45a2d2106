import { expect, test } from 'vitest';
import { fullName, namesakeMarks } from './namesakes.ts';

test('namesakes are told apart by grade, else stop, else a guardian’s number', () => {
  const students = [
    { id: '1', name: '김민준', grade: '초3' },
    { id: '2', name: '김민준', grade: '초5' },
    { id: '3', name: '이서연', grade: '초1', stopName: '학교' },
    { id: '4', name: '이서연', grade: '', stopName: '공원' },
    { id: '5', name: '박서준', grade: '', guardians: [{ phone: '+821000001111' }] },
    { id: '6', name: '박서준', grade: '', guardians: [{ phone: '+821000002222' }] },
    { id: '7', name: '최하은', grade: '초2' },
  ];
  expect(students.map((each) => fullName(each, namesakeMarks(students))).join()).toBe(
    '김민준 (초3),김민준 (초5),이서연 (학교),이서연 (공원),박서준 (1111),박서준 (2222),최하은',
  );
});
