import { defineText } from '@/text';

// Apart from `text.ts`, so that a chaperone's browser does not load it.
export const classChangeText = defineText({
  ko: {
    otherClass: '다른 수업',
    otherClassHint: '이날 하루만 등원과 하원을 함께 옮깁니다.',
    move: '옮기기',
    currentClass: '이날 수업',
    offTheRoute: (stop: string) => `${stop} (평소 들르지 않음)`,
    noRidesForClass: '이날 탈 수 있는 노선이 없습니다.',
    noClasses: '이날의 시간표에는 수업이 없습니다',
    movedToClass: (child: string, day: string, lesson: string) =>
      `${child}: ${day} ${lesson} 수업으로 옮겼습니다`,
  },
  en: {
    otherClass: 'Another class',
    otherClassHint: 'Both rides move, for this day only.',
    move: 'Move',
    currentClass: 'That day’s class',
    offTheRoute: (stop) => `${stop} (not a usual stop)`,
    noRidesForClass: 'No route can take them that day.',
    noClasses: 'That day’s timetable has no classes',
    movedToClass: (child, day, lesson) => `${child} is moved to ${lesson} on ${day}`,
  },
});
