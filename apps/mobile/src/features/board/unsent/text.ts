import { ApiError, type ErrorCode } from '@pickup/core/api-error';
import type { Deed } from '@pickup/core/contract/crew-log';
import { seoulDay } from '@pickup/core/seoul-time';
import { whatOf, type LogEntry } from '@/log/entry';
import { commonText, defineText, errorText, textNow } from '@/text';
import { momentText } from '@/text/moment';

export const unsentText = defineText({
  ko: {
    noConnection: '연결이 없어 알림을 보내지 못했습니다',
    noConnectionQuiet: '연결이 없습니다. 연결되면 기록을 보냅니다',
    unknown: '응답이 없어 전송됐는지 알 수 없습니다',
    reachable: '연결되었습니다. 밀린 알림을 보내 주세요',
    andEarlier: (latest: string, count: number) => `${latest} 외 ${count}건`,
    sendAll: (count: number) => `다시 보내기 (${count}건)`,
    list: '목록',
    listTitle: '보내지 못한 기록',
    listAdvice: '누른 시각 그대로, 이 순서대로 보냅니다.',
    phase: { unsent: '보내지 못함', unknown: '전송 여부 모름', resending: '보내는 중' },
    dismiss: '지우기',
    discardQuestion: (what: string) => `${what} 기록을 지울까요?`,
    discardEffect: '서버에 남지 않고, 보호자에게도 알리지 않습니다.',
    unsaved: '기록을 휴대폰에 저장하지 못했습니다',
    unsavedAdvice: '보내기 전에 앱을 닫으면 사라집니다. 저장 공간을 확인해 주세요.',
    loss: {
      title: (count: number) => `기록 ${count}건을 더는 보낼 수 없습니다`,
      advice: '운행 기록에서 빠졌을 수 있으니 학원에 알려 주세요.',
      list: '어떤 기록인지 보기',
      listTitle: '보낼 수 없는 기록',
      whyExpired: '3일이 지난 기록은 보내지 않으며, 학생 이름은 휴대폰에서 지웠습니다.',
      children: (count: number) => ` (${count}명)`,
      unreadable: (count: number) => `손상되어 읽을 수 없는 기록 ${count}건`,
      dismiss: '확인했어요',
    },
    leftOut: '다음 학생은 빼고 보냈습니다',
    repeat: '마감했어요, 다시 보내기',
    fixName: '이름 확인',
    onCard: (what: string) => `${what} 미전송`,
    // Short enough for a card's one line.
    brief: {
      boarding: '승차',
      alighting: '하차',
      arrival: '도착',
      walking_departure: '도보',
      no_show: '미탑승',
      correction: '정정',
      other: '변경',
    },
    deed: {
      correction: '정정',
      departure: '출발',
      carrying: '명단에 추가',
      exception: '변경 사항',
      exception_undone: '변경 취소',
      belts_check: '안전띠 확인',
      empty_van_check: '빈 차 확인',
      sighting: '탑승 중 확인',
      closure: '운행 마감',
      van_change: '차량 교체',
      consent: '위치정보 동의 여부',
    },
  },
  en: {
    noConnection: 'No connection, notice not sent',
    noConnectionQuiet: 'No connection. This goes when there is one',
    unknown: 'No answer. It is unknown whether this went',
    reachable: 'Connected again. Send the waiting notices',
    andEarlier: (latest, count) => `${latest}, and ${count} more`,
    sendAll: (count) => `Retry (${count})`,
    list: 'List',
    listTitle: 'Not sent yet',
    listAdvice: 'They go in this order, each with the time it was pressed.',
    phase: { unsent: 'Not sent', unknown: 'Unknown', resending: 'Sending' },
    dismiss: 'Dismiss',
    discardQuestion: (what) => `Dismiss ${what}?`,
    discardEffect: 'It is not recorded, and no guardian is told.',
    unsaved: 'This phone could not save your taps',
    unsavedAdvice: 'Any that are not sent are lost if the app closes. Check the phone’s storage.',
    loss: {
      title: (count) => `${count === 1 ? 'One entry' : `${count} entries`} can no longer be sent`,
      advice: 'Tell the academy, since its records may have a gap.',
      list: 'See which',
      listTitle: 'Cannot be sent',
      whyExpired:
        'After three days an entry is not sent, and the phone erases its children’s names.',
      children: (count) => ` (${count})`,
      unreadable: (count) => `Damaged and unreadable: ${count}`,
      dismiss: 'Understood',
    },
    leftOut: 'Sent, but not for these children',
    repeat: 'Closed. Send again',
    fixName: 'Check the name',
    onCard: (what) => `${what} unsent`,
    brief: {
      boarding: 'on',
      alighting: 'off',
      arrival: 'off',
      walking_departure: 'walk',
      no_show: 'miss',
      correction: 'undo',
      other: 'edit',
    },
    deed: {
      correction: 'Correction',
      departure: 'Departure',
      carrying: 'Added to the run',
      exception: 'Change',
      exception_undone: 'Change undone',
      belts_check: 'Belt check',
      empty_van_check: 'Empty-van check',
      sighting: 'Seen aboard',
      closure: 'Trip closed',
      van_change: 'Change of van',
      consent: 'Location consent',
    },
  },
});

export const refusalText = (code: ErrorCode): string => errorText(new ApiError(code));

/** Such as `07:45 하차`. */
export function whenAndWhat(madeAt: number, what: string): string {
  const words: Partial<Record<string, string>> = {
    ...textNow(commonText).event,
    ...(textNow(unsentText).deed satisfies Record<Exclude<Deed['kind'], 'tap'>, string>),
  };
  return `${momentText(madeAt, seoulDay(Date.now()))} ${words[what] ?? ''}`;
}

export const whatText = ({ deed, madeAt }: LogEntry): string => whenAndWhat(madeAt, whatOf(deed));

/** The same, after the children whom it is about. */
export function entryText(entry: LogEntry): string {
  const { deed, labels } = entry;
  const who = deed.kind === 'carrying' ? deed.child.name : Object.values(labels).join(', ');
  return who ? `${who} · ${whatText(entry)}` : whatText(entry);
}

export function cardMark(deed: Deed): string {
  const { onCard, brief } = textNow(unsentText);
  if (deed.kind === 'tap') return onCard(brief[deed.type]);
  return onCard(deed.kind === 'correction' ? brief.correction : brief.other);
}
