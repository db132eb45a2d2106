import type { Position } from '@pickup/core/geo';

// Everything here is invented. No carrier gives out numbers that begin 010-0000.

export interface InventedChild {
  name: string;
  grade: string;
  /** From 1. */
  classNumber: number;
  /** The last four digits of each guardian's number: 8xxx has no KakaoTalk, 9xxx gets nothing. */
  phones: string[];
}

export interface InventedStop extends Position {
  name: string;
  children: InventedChild[];
}

export interface InventedVan {
  vehicle: { name: string; plate: string; driverName: string; seats: number };
  /** Driven by the simulator rather than by the person trying the product. */
  simulated: boolean;
  /** A loop from the academy and back. */
  stops: InventedStop[];
}

export const ACADEMY = { name: '한빛영어', phone: '010-0000-1000', lat: 37.4993, lng: 127.061 };

export const CLASSES = [
  { name: '1부', startTime: '14:30', endTime: '15:20' },
  { name: '2부', startTime: '15:40', endTime: '16:30' },
  { name: '3부', startTime: '16:50', endTime: '17:40' },
];

/** When each van leaves: before the first class, between classes, and after the last. */
export const LOOP_TIMES = ['14:15', '15:25', '16:35', '17:45'];

export const STAFF = {
  director: { name: '한지원', phone: '010-0000-1001', email: 'director@example.com' },
  chaperone: { name: '정미경', phone: '010-0000-1002', email: 'chaperone@example.com' },
  simulator: { name: '모의 선생님', phone: '010-0000-1003', email: 'simulator@example.com' },
};

const child = (
  classNumber: number,
  name: string,
  grade: string,
  ...phones: string[]
): InventedChild => ({
  classNumber,
  name,
  grade,
  phones,
});

const stop = (name: string, lat: number, lng: number, children: InventedChild[]): InventedStop => ({
  name,
  lat,
  lng,
  children,
});

export const VANS: InventedVan[] = [
  {
    vehicle: { name: '1호차', plate: '00가 0001', driverName: '오상철', seats: 15 },
    simulated: false,
    stops: [
      stop('푸른초 정문', 37.4945, 127.0634, [
        child(1, '김민준', '초3', '2001'),
        child(1, '이서연', '초2', '8002'),
        child(2, '한도윤', '초4', '2010'),
        child(2, '문서하', '초3', '2011'),
      ]),
      stop('푸른아파트 정문', 37.4909, 127.0555, [
        child(1, '박서준', '초4', '2003', '2004'),
        child(1, '최지우', '초1', '2005'),
        child(3, '배시온', '초6', '2012'),
      ]),
      stop('햇살공원 앞', 37.4963, 127.0529, [
        child(1, '정하윤', '초3', '2006'),
        child(2, '노하람', '초2', '2013'),
      ]),
      stop('별빛도서관', 37.5008, 127.0508, [
        child(1, '최지우', '초5', '2007'),
        child(3, '오은우', '초5', '2014'),
        child(3, '신유나', '초6', '2015'),
      ]),
      stop('은하빌라 입구', 37.5031, 127.0585, [
        child(1, '강도윤', '초2', '2008'),
        child(1, '한시우', '초1', '9009'),
        child(2, '권나윤', '초3', '2016'),
      ]),
    ],
  },
  {
    vehicle: { name: '2호차(모의)', plate: '00가 0002', driverName: '모의 기사님', seats: 15 },
    simulated: true,
    stops: [
      stop('새싹유치원 앞', 37.5031, 127.0585, [
        child(1, '조예준', '초1', '3001'),
        child(2, '황이안', '초3', '3006'),
      ]),
      stop('하늘아파트 후문', 37.5052, 127.0651, [
        child(1, '윤지아', '초4', '3002'),
        child(1, '윤지호', '초2', '3002'),
      ]),
      stop('느티나무 쉼터', 37.5013, 127.0673, [
        child(1, '장수아', '초3', '8003'),
        child(3, '안소율', '초6', '3007'),
      ]),
      stop('샘물초 후문', 37.4966, 127.0703, [
        child(1, '임주원', '초5', '3004'),
        child(2, '류건우', '초4', '3008'),
        child(3, '전다인', '초5', '3009'),
      ]),
      stop('무지개상가', 37.4945, 127.0634, [child(1, '송채원', '초2', '3005')]),
    ],
  },
];
