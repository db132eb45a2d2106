import * as fc from 'fast-check';

const VANS = ['', '1호차', '2호차', '도보', '1호차(월수), 2호차(화)'];
const STOPS = ['', '푸른초', '공원', '=1+1', '상동'];
const CLASS_TIMES = ['', '14:00', '15:20', '16:40', 'O'];

const CELLS: Record<string, string[]> = {
  학년: ['', '초3', '3-1'],
  비고: ['', '할머니께 인계'],
  '부 연락처': ['', '010-0000-2001', '010-0000-2002'],
  '모 링크 동의': ['', '동의'],
  차량: VANS,
  '등원 차량': VANS,
  '하원 차량': VANS,
  '등원 장소': STOPS,
  '하원 장소': STOPS,
  '등원 시간': ['', '13:40', '13:50', '15:10'],
  '하원 시간': ['', '15:05', '16:30', 'X'],
  수업: ['', '1부', '2부'],
  요일: ['', '월수금', '화목', '월~금', '가끔'],
  월: CLASS_TIMES,
  화: CLASS_TIMES,
};

const LAYOUTS = [
  ['차량', '등원 장소', '요일'],
  ['등원 차량', '등원 장소', '하원 차량', '하원 장소', '요일'],
  ['하원 차량', '하원 장소', '하원 시간'],
  ['차량', '수업', '등원 장소', '등원 시간', '하원 장소', '하원 시간', '요일'],
  ['차량', '월', '화', '등원 장소', '하원 장소'],
];

const CHILDREN = [
  '김민준|010-0000-1001',
  '김서아|010-0000-1001',
  '<b>|010-0000-1002',
  '이서연|010-0000-1004',
  '박똠|010',
  '|010-0000-1003',
];

/** A small sheet in one of the usual layouts, faults and all, with `|` between its cells. */
export const anySheet = fc
  .tuple(fc.subarray(['학년', '비고', '부 연락처', '모 링크 동의']), fc.constantFrom(...LAYOUTS))
  .chain((groups) => {
    const headers = groups.flat();
    const row = fc.tuple(
      fc.constantFrom(...CHILDREN),
      ...headers.map((it) => fc.constantFrom(...CELLS[it]!)),
    );
    return fc
      .array(row, { minLength: 1, maxLength: 5 })
      .map((rows) =>
        [['이름|모 연락처', ...headers], ...rows].map((cells) => cells.join('|')).join('\n'),
      );
  });
