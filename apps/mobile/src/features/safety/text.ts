import { defineText } from '@/text';

export const safetyText = defineText({
  ko: {
    title: '안전운행기록',
    quarter: '분기',
    quarterName: (year: number, number: number) => `${year}년 ${number}분기`,
    noVehicle: '차량 미지정',
    unassigned: '차량이 지정되지 않은 운행이 있습니다',
    unassignedAdvice:
      '그 운행은 ‘차량 미지정’에 따로 모여 있습니다. 노선에 차량을 지정하면 다음 운행부터 그 차량에 기록됩니다.',
    none: '이 분기에는 기록이 없습니다',
    noneAdvice: '차량을 등록하고 노선에 지정하면 운행할 때마다 기록이 쌓입니다.',
    addVehicle: '차량 등록하기',
    download: '엑셀 파일 받기',
    print: '인쇄',
    idle: '미운행',
    closed: '미운행 (휴원)',
    totals: (trips: number, belts: number, empty: number, idle: number) =>
      `운행 ${trips}회 · 안전띠 확인 ${belts}회 · 빈 차 확인 ${empty}회 · 미운행 ${idle}일`,
  },
  en: {
    title: 'Safety record',
    quarter: 'Quarter',
    quarterName: (year, number) => `Q${number} ${year}`,
    noVehicle: 'No vehicle',
    unassigned: 'Some trips had no vehicle',
    unassignedAdvice:
      'They are listed under “No vehicle”. Once a route has a vehicle, its later trips go on that vehicle’s record.',
    none: 'Nothing is on record for this quarter',
    noneAdvice: 'Add a vehicle and give it a route, and each trip adds to its record.',
    addVehicle: 'Add a vehicle',
    download: 'Download xlsx',
    print: 'Print',
    idle: 'Idle',
    closed: 'Idle (closed)',
    totals: (trips, belts, empty, idle) =>
      `Trips ${trips} · Belts checks ${belts} · Empty-van checks ${empty} · Idle days ${idle}`,
  },
});
