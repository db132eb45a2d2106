import type { Direction } from '@pickup/core/contract/roster-entities';
import type { Position } from '@pickup/core/geo';

// Everything here is invented. No carrier gives out numbers that begin 010-0000.

export interface InventedChild {
  name: string;
  grade: string;
  /** The last four digits of each guardian's number: 8xxx has no KakaoTalk, 9xxx gets nothing. */
  phones: string[];
}

export interface InventedStop extends Position {
  name: string;
  children: InventedChild[];
}

export interface InventedVan {
  vehicle: { name: string; plate: string; driverName: string };
  /** Driven by the simulator rather than by the person trying the product. */
  simulated: boolean;
  runs: { name: string; direction: Direction; departureTime: string }[];
  /** A loop from the academy and back. */
  stops: InventedStop[];
}

export const ACADEMY = { name: '한빛영어', phone: '010-0000-1000', lat: 37.4993, lng: 127.061 };

export const STAFF = {
  director: { name: '한지원', phone: '010-0000-1001', email: 'director@example.com' },
  chaperone: { name: '정미경', phone: '010-0000-1002', email: 'chaperone@example.com' },
  simulator: { name: '모의 선생님', phone: '010-0000-1003', email: 'simulator@example.com' },
};

const child = (name: string, grade: string, ...phones: string[]): InventedChild => ({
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
    vehicle: { name: '1호차', plate: '00가 0001', driverName: '오상철' },
    simulated: false,
    runs: [
      { name: '1호차 등원', direction: 'to_academy', departureTime: '14:30' },
      { name: '1호차 하원', direction: 'from_academy', departureTime: '17:10' },
    ],
    stops: [
      stop('푸른초 정문', 37.4945, 127.0634, [
        child('김민준', '초3', '2001'),
        child('이서연', '초2', '8002'),
      ]),
      stop('푸른아파트 정문', 37.4909, 127.0555, [
        child('박서준', '초4', '2003', '2004'),
        child('최지우', '초1', '2005'),
      ]),
      stop('햇살공원 앞', 37.4963, 127.0529, [child('정하윤', '초3', '2006')]),
      stop('별빛도서관', 37.5008, 127.0508, [child('최지우', '초5', '2007')]),
      stop('은하빌라 입구', 37.5031, 127.0585, [
        child('강도윤', '초2', '2008'),
        child('한시우', '초1', '9009'),
      ]),
    ],
  },
  {
    vehicle: { name: '2호차 (모의 차량)', plate: '00가 0002', driverName: '모의 기사님' },
    simulated: true,
    runs: [
      { name: '2호차 등원 (모의 차량)', direction: 'to_academy', departureTime: '15:30' },
      { name: '2호차 하원 (모의 차량)', direction: 'from_academy', departureTime: '18:10' },
    ],
    stops: [
      stop('새싹유치원 앞', 37.5031, 127.0585, [child('조예준', '초1', '3001')]),
      stop('하늘아파트 후문', 37.5052, 127.0651, [
        child('윤지아', '초4', '3002'),
        child('윤지호', '초2', '3002'),
      ]),
      stop('느티나무 쉼터', 37.5013, 127.0673, [child('장수아', '초3', '8003')]),
      stop('샘물초 후문', 37.4966, 127.0703, [child('임주원', '초5', '3004')]),
      stop('무지개상가', 37.4945, 127.0634, [child('송채원', '초2', '3005')]),
    ],
  },
];
