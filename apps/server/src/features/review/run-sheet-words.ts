const ko = {
  title: '운행표',
  noVehicle: '차량 미지정',
  noRuns: '이날은 운행이 없습니다.',
  driver: (name: string): string => `기사 ${name}`,
  chaperones: (names: string): string => `동승 ${names}`,
  headings: ['시각', '장소', '구분', '학생', '보호자', '메모', '승차', '하차'],
  direction: { to_academy: '등원', from_academy: '하원' },
  seats: (used: string): string => `좌석 ${used}`,
  tooFewSeats: '좌석 부족',
  guess: { departure: '출발 시각 미확인', order: '장소 순서 미확인', weekdays: '요일 미확인' },
  away: { absent: '결석', no_show: '미탑승', moved: '다른 차' },
  onlyToday: '이날만',
  alone: '혼자 하차',
  handTo: (names: string): string => `${names}에게 인계`,
  guessNote: '? 표시는 아직 확인하지 않은 순서나 시각입니다.',
  footnote: (printed: string): string =>
    `${printed} 인쇄. 그 뒤의 결석과 변경은 앱에서 확인하세요. 개인정보가 있으니 쓰고 나면 파기해 주세요.`,
};

export type SheetWords = typeof ko;

const en: SheetWords = {
  title: 'Run sheet',
  noVehicle: 'No vehicle',
  noRuns: 'There are no runs on this day.',
  driver: (name) => `Driver ${name}`,
  chaperones: (names) => `Chaperone ${names}`,
  headings: ['Time', 'Stop', 'Way', 'Student', 'Guardian', 'Note', 'On', 'Off'],
  direction: { to_academy: 'In', from_academy: 'Home' },
  seats: (used) => `Seats ${used}`,
  tooFewSeats: 'Too few seats',
  guess: {
    departure: 'Departure unconfirmed',
    order: 'Order of stops unconfirmed',
    weekdays: 'Weekdays unconfirmed',
  },
  away: { absent: 'Absent', no_show: 'No-show', moved: 'Another van' },
  onlyToday: 'This day only',
  alone: 'May get off alone',
  handTo: (names) => `Hand to ${names}`,
  guessNote: '? marks an order or a time that nobody has confirmed.',
  footnote: (printed) =>
    `Printed ${printed}. Later absences and changes are in the app. This holds personal data: destroy it after use.`,
};

export const SHEET_WORDS = { ko, en };
