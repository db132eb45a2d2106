import { defineText } from '@/text';

export const stopsText = defineText({
  ko: {
    title: '장소와 지도',
    pinStops: '지도에 위치 표시',
    none: '이 노선에는 아직 장소가 없습니다.',
    pinned: '위치 표시됨',
    unpinned: '위치 없음',
    sharedWith: (routes: number) => `다른 노선 ${routes}개도 들름`,
    name: '장소 이름',
    nameHint: '이곳에 들르는 모든 노선과 시간표에서 바뀝니다.',
    pickAdvice: '차가 서는 곳을 지도에서 눌러 주세요.',
    coordinates: '위도, 경도',
    coordinatesHint: '다른 지도에서 복사해 붙여 넣어도 됩니다. 비우면 위치가 지워집니다.',
    separate: '이름만 같고, 다른 노선이 들르는 곳과는 다른 곳입니다',
  },
  en: {
    title: 'Stops and map',
    pinStops: 'Pin stops on the map',
    none: 'This route has no stops yet.',
    pinned: 'Pinned',
    unpinned: 'No pin',
    sharedWith: (routes) => `Other routes that call here: ${routes}`,
    name: 'Stop name',
    nameHint: 'It changes on every route and in every timetable that calls here.',
    pickAdvice: 'Press the map where the van stops.',
    coordinates: 'Latitude, longitude',
    coordinatesHint: 'You can paste them from another map. Empty removes the pin.',
    separate: 'This is another place than the other routes’ stop of this name',
  },
});
