import { expect, test } from 'vitest';
import { EMPTY, imported, ridesInWords } from '../../test/import.ts';

type Case = [
  kind: string,
  book: string | Record<string, string>,
  rides: Record<string, string[]>,
  told?: string[],
];

const WEEKDAYS: Case[] = [
  [
    'class numbers under weekdays',
    `이름|보호자 연락처|차량|월요일|화요일|장소
     한도윤|#1|1호|1|2|공원`,
    {
      한도윤: [
        '↑1호차 1부 등원/공원/월',
        '↑1호차 2부 등원/공원/화',
        '↓1호차 1부 하원/공원/월',
        '↓1호차 2부 하원/공원/화',
      ],
    },
  ],
  [
    'twelve-hour class times under groups of weekdays, with no van',
    `이름|보호자 연락처|월수금|화목|장소
     한도윤|#1|6시|7시 20분 하원만|공원`,
    {
      한도윤: [
        '↑1호차 18:00부 등원/공원/월수금',
        '↓1호차 18:00부 하원/공원/월수금',
        '↓1호차 19:20부 하원/공원/화목',
      ],
    },
  ],
  [
    'vans, crosses and an odd word under weekdays',
    `Name|Parent phone|Van|Mon|Tue|Wed|Thu|Stop
     Amy|#1|Van 1|✓|Van 2|X|격주|Park`,
    { Amy: ['Van 1/Park/월목', 'Van 2/Park/화'] },
    ['2 bad_mark'],
  ],
  [
    'each weekday above 등원 and 하원',
    `이름|보호자 연락처|차량|장소|월||화|
     ||||등원|하원|등원|하원
     한도윤|#1|1호차|공원|2:35|4:10|3:35|-`,
    {
      한도윤: [
        '↑1호차 14:35 등원/공원/14:35/월',
        '↑1호차 15:35 등원/공원/15:35/화',
        '↓1호차 16:10 하원/공원/16:10/월',
      ],
    },
  ],
  [
    'weekdays before, after and beside the words of a cell',
    `이름|보호자 연락처|노선|정류장|요일
     한도윤|#1|월,수 1호차 / 화·목 2호차|수 약국|
     문서하|#2|1호차|푸른초, 도서관(화)|월~수
     배시온(금)|#3|1호차|한솔아파트(101동)|`,
    {
      한도윤: ['1호차/수 약국/월수', '2호차/수 약국/화목'],
      문서하: ['1호차/푸른초/월수', '1호차/도서관/화'],
      배시온: ['1호차/한솔아파트(101동)/금'],
    },
  ],
  [
    'a sheet for each weekday',
    {
      월: '이름|보호자 연락처|노선\n한도윤|#1|1호차',
      수: '2027.3.9(화) 고침\n이름|보호자 연락처|노선\n한도윤|#1|1호차',
    },
    { 한도윤: ['1호차/월수'] },
  ],
];

const TIMES: Case[] = [
  [
    'drop-offs and pick-ups that interleave are one loop',
    `이름|보호자 연락처|차량|장소|등원 시간|하원 시간
     한도윤|#1|노란차|공원||오후 3:05
     문서하|#2|노란차|푸른초|1512|
     배시온|#3|노란차|도서관|X|3:15:00 PM`,
    {
      한도윤: ['↓노란차 15:05/공원/15:05'],
      문서하: ['↑노란차 15:05/푸른초/15:12'],
      배시온: ['↓노란차 15:05/도서관/15:15'],
    },
  ],
  [
    'classes with their hours, too far apart for a loop',
    `이름|보호자 연락처|차량|수업 시간|차량 이용|승차|하차
     한도윤|#1|1호차|2:00~3:30|등하원|푸른초|동일
     문서하|#2|1호차|5:00~6:30|등원만|공원|`,
    {
      한도윤: ['↑1호차 14:00부 등원/푸른초', '↓1호차 14:00부 하원/푸른초'],
      문서하: ['↑1호차 17:00부 등원/공원'],
    },
  ],
  [
    'a row for each ride, the time beside the stop, and a van that comes every twenty minutes',
    `이름|보호자 연락처|구분|차량|장소
     한도윤|#1|등원|1호차|푸른초(14:00)
     문서하|#2|등원|1호차|14:20 푸른초`,
    { 한도윤: ['↑1호차 14:00 등원/푸른초/14:00'], 문서하: ['↑1호차 14:20 등원/푸른초/14:20'] },
  ],
];

const RUN_SHEETS: Case[] = [
  [
    'blocks under headings, where a blank is as above but never a weekday or a phone',
    `1호차 4시 하원
     시간|장소|이름|요일|보호자 연락처
     4:10|공원|한도윤|월수|#1
     ||문서하||#2
     ||유지안|월|상동
     4:15|빈 정류장
     2호차 5시 하원
     시간|장소|이름|요일|보호자 연락처
     |도서관|배시온|화|#3`,
    {
      한도윤: ['↓1호차 16:10 하원/공원/16:10/월수'],
      문서하: ['↓1호차 16:10 하원/공원/16:10'],
      배시온: ['↓2호차 17:00 하원/도서관/화'],
    },
    ['5 bad_phone'],
  ],
  [
    'two lists side by side',
    `1호차 등원|||2호차 하원
     장소|이름|보호자 연락처|장소|이름|보호자 연락처
     공원|한도윤|#1|도서관|문서하|#2
     |배시온|#3`,
    { 한도윤: ['↑1호차/공원'], 문서하: ['↓2호차/도서관'], 배시온: ['↑1호차/공원'] },
  ],
  [
    'a register, where only 상동 is as above',
    `이름|보호자 연락처|차량|장소
     한도윤|#1|1호차|공원
     문서하|#2|상동|〃
     배시온|#3||`,
    { 한도윤: ['1호차/공원'], 문서하: ['1호차/공원'], 배시온: [] },
  ],
  [
    'a register and the vans’ sheets in one workbook',
    {
      '1호차': '장소|이름\n공원|한도윤\n|없는애',
      원생: '이름|보호자 연락처\n한도윤|#1\n문서하|#2',
      '2호차': '장소|이름\n도서관|문서하',
    },
    { 한도윤: ['1호차/공원'], 문서하: ['2호차/도서관'] },
    ['3 unknown_student'],
  ],
  [
    'two months of one van are not added up',
    { '1호차 4월': '이름|보호자 연락처\n한도윤|#1', '1호차 3월': '이름|보호자 연락처\n문서하|#2' },
    { 한도윤: ['1호차'] },
    ['1 other_sheet'],
  ],
];

const CHILDREN: Case[] = [
  [
    'ways to say that a direction is not ridden',
    `이름|보호자 연락처|차량|승차 장소|하차 장소
     한도윤|#1|1호차|도보|공원
     문서하|#2|1호차|공원|-
     배시온|#3|X|공원|공원`,
    { 한도윤: ['↓1호차 하원/공원'], 문서하: ['↑1호차 등원/공원'], 배시온: [] },
  ],
  [
    'ways to say that a child has left',
    `이름|보호자 연락처|상태|퇴원일|비고
     한도윤|#1|휴원||
     문서하(퇴원)|#2|||
     배시온|#3||2027.2.28|
     노하람|#4|||퇴원
     유지안|#5||2027-03-31|
     차이든|#6|재원||4월 퇴원 예정
     퇴원생
     오미래|#7`,
    { 유지안: [], 차이든: [] },
    [
      '2 not_enrolled',
      '3 not_enrolled',
      '4 not_enrolled',
      '5 not_enrolled',
      '9 not_enrolled',
      '6 bad_status',
      '7 bad_status',
    ],
  ],
  [
    'siblings in one cell, and names that only look like two',
    `이름|보호자 연락처
     김민준/서아|#1
     이하준 이하린|#2
     Kim, Minjun|#3
     알렉스 스미스|#4`,
    { 김민준: [], 김서아: [], 이하준: [], 이하린: [], 'Kim, Minjun': [], '알렉스 스미스': [] },
  ],
  [
    'siblings in two columns',
    `자녀1|자녀2|보호자 연락처|노선|요일
     김민준|김서아|#1|1호차|화목
     이하준||#2|2호차|`,
    { 김민준: ['1호차/화목'], 김서아: ['1호차/화목'], 이하준: ['2호차'] },
  ],
  [
    'odd cells and unknown columns are told of, and keep nobody out',
    `이름|보호자 연락처|노선|요일|시간|링크 동의|오는 날|비고
     한도윤|#1|1호차|가끔|방과 후|글쎄|월수|화요일 2호차`,
    { 한도윤: ['1호차'] },
    ['1 column_set_aside', '2 bad_consent', '2 note_not_applied', '2 bad_weekdays', '2 bad_time'],
  ],
];

test.each([...WEEKDAYS, ...TIMES, ...RUN_SHEETS, ...CHILDREN])(
  '%s',
  (_, book, rides, told = []) => {
    const once = imported(EMPTY, book);
    expect({ rides: ridesInWords(once), told: once.told }).toEqual({ rides, told });
    expect(imported(once, book).changes).toEqual([]);
  },
);
