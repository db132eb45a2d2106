/** What an import tells of a row that it could not take whole: the cause, then what to do. */
export const PROBLEMS = {
  no_name_column: {
    en: 'No column was recognised as the student’s name. Say which it is.',
    ko: '학생 이름 열을 찾지 못했습니다. 어느 열인지 골라 주세요.',
  },
  no_phone_column: {
    en: 'No column was recognised as a guardian’s phone. Say which it is.',
    ko: '보호자 연락처 열을 찾지 못했습니다. 어느 열인지 골라 주세요.',
  },
  whose_phone: {
    en: 'This column may hold the children’s own phones. If they are the guardians’, say so.',
    ko: '학생 본인의 번호일 수 있는 열입니다. 보호자 번호가 맞으면 ‘보호자 연락처’로 골라 주세요.',
  },
  other_sheet: {
    en: 'This sheet looks like a roster too. Choose it and import it as well.',
    ko: '이 시트에도 명단이 있습니다. 시트를 골라 따로 가져와 주세요.',
  },
  column_set_aside: {
    en: 'This column seems to hold weekdays, times, phones or a status, and is not used. If it matters, say what it is.',
    ko: '요일, 시각, 전화번호나 재원 상태로 보이지만 가져오지 않는 열입니다. 필요하면 어떤 열인지 골라 주세요.',
  },
  no_name: { en: 'The student’s name is missing.', ko: '학생 이름이 없습니다.' },
  no_phone: { en: 'A guardian’s phone is missing.', ko: '보호자 연락처가 없습니다.' },
  phone_rounded: {
    en: 'Excel rounded this phone number away. Format the cell as Text and type it again.',
    ko: '엑셀이 전화번호를 반올림해 버렸습니다. 셀 서식을 텍스트로 바꾸고 다시 입력해 주세요.',
  },
  phone_too_short: {
    en: 'A digit is missing from this phone number.',
    ko: '전화번호의 자릿수가 모자랍니다.',
  },
  bad_phone: {
    en: 'This phone is not a Korean mobile number, such as 010-0000-1234.',
    ko: '휴대전화 번호가 아닙니다. 010-0000-1234처럼 적어 주세요.',
  },
  phone_set_aside: {
    en: 'Only the mobile number was taken from this cell.',
    ko: '이 칸에서는 휴대전화 번호만 가져옵니다.',
  },
  bad_time: {
    en: 'This time was not understood. Write it as 14:35.',
    ko: '시각을 알 수 없습니다. 14:35처럼 적어 주세요.',
  },
  bad_mark: {
    en: 'This was not understood, and is taken to mean that the child rides. If not, write X.',
    ko: '뜻을 알 수 없어 차를 타는 것으로 봅니다. 타지 않으면 X라고 적어 주세요.',
  },
  bad_status: {
    en: 'This does not say that the student has left, so they are imported.',
    ko: '이미 퇴원하거나 휴원한 것으로 보이지 않아 그대로 가져옵니다.',
  },
  note_not_applied: {
    en: 'This note goes on the card. Days, times and phones in it change nothing else.',
    ko: '메모는 카드에 표시만 합니다. 메모 속 요일, 시각, 전화번호는 따로 반영하지 않습니다.',
  },
  struck_out: {
    en: 'This cell is struck out, so it is not used.',
    ko: '취소선이 그어진 칸이어서 가져오지 않습니다.',
  },
  hidden_row: {
    en: 'This row is hidden. Show it in the sheet to import it.',
    ko: '숨겨진 행입니다. 가져오려면 시트에서 숨기기를 취소해 주세요.',
  },
  not_enrolled: {
    en: 'This student is marked as withdrawn or paused, so they get no rides.',
    ko: '퇴원이나 휴원으로 표시된 학생이어서 차량에 배정하지 않습니다.',
  },
  skipped: { en: 'You chose to skip this row.', ko: '건너뛰기로 한 행입니다.' },
  bad_text: {
    en: 'This text is too long, or has a character that cannot be shown.',
    ko: '너무 길거나 표시할 수 없는 글자가 있습니다.',
  },
  bad_weekdays: {
    en: 'These weekdays were not understood. Write them as Mon, Wed, Fri or Mon-Fri.',
    ko: '요일을 알 수 없습니다. 월수금이나 월~금처럼 적어 주세요.',
  },
  bad_consent: {
    en: 'This consent was not understood. Write Yes, or leave the cell empty.',
    ko: '동의 여부를 알 수 없습니다. ‘동의’라고 적거나 비워 두세요.',
  },
  bad_muted_types: {
    en: 'Name the notices to leave out: Boarding, Alighting, Arrival or Walking departure.',
    ko: '받지 않을 알림은 승차, 하차, 학원 도착, 도보 하원 중에서 적어 주세요.',
  },
  too_many: {
    en: 'This would give one student too many guardians or rides.',
    ko: '한 학생의 보호자나 노선이 너무 많습니다.',
  },
  ambiguous_route: {
    en: 'Several routes have this name. Give each its own name on the Routes tab.',
    ko: '이름이 같은 노선이 여럿입니다. 노선 화면에서 이름을 다르게 바꿔 주세요.',
  },
  two_stops: {
    en: 'This student has two stops on one route. Give each stop its own weekdays.',
    ko: '한 노선에 승하차 장소가 두 곳입니다. 장소마다 다른 요일을 적어 주세요.',
  },
  same_name: {
    en: 'A student of this name is on that route with another phone. Say whether this is the same child.',
    ko: '같은 노선에 이름이 같고 연락처가 다른 학생이 있습니다. 같은 학생인지 알려 주세요.',
  },
  unknown_student: {
    en: 'No student has this name, and the sheet has no phone with which to add one. Import the register first.',
    ko: '등록되지 않은 이름인데 시트에 연락처가 없습니다. 연락처가 있는 명단을 먼저 가져와 주세요.',
  },
  shared_name: {
    en: 'Several students have this name. Say which is meant.',
    ko: '이름이 같은 학생이 여럿입니다. 어느 학생인지 알려 주세요.',
  },
  app_change_kept: {
    en: 'This student was changed in the app since the last import. That change stays.',
    ko: '지난 가져오기 뒤에 앱에서 바꾼 학생입니다. 앱에서 바꾼 내용을 그대로 둡니다.',
  },
  app_change_replaced: {
    en: 'This student was changed in the app since the last import. The file replaces that change.',
    ko: '지난 가져오기 뒤에 앱에서 바꾼 학생입니다. 파일의 내용으로 바꿉니다.',
  },
  rides_kept: {
    en: 'This row names no van, so the student keeps theirs. To end their rides, write - or Walks.',
    ko: '차량 칸이 비어 있어 타던 차를 그대로 둡니다. 타지 않으면 -나 도보라고 적어 주세요.',
  },
  student_deleted: {
    en: 'This student was deleted, so an import does not bring them back. Add them by hand.',
    ko: '삭제한 학생이어서 되살리지 않습니다. 다시 다닌다면 직접 추가해 주세요.',
  },
  guardian_removed: {
    en: 'This guardian was removed, so an import does not bring them back.',
    ko: '삭제한 보호자여서 되살리지 않습니다.',
  },
  consent_kept: {
    en: 'An import neither withdraws link consent nor restores one withdrawn. Change it by hand.',
    ko: '가져오기로는 링크 동의를 철회하거나 철회한 동의를 되살리지 않습니다. 직접 바꿔 주세요.',
  },
  no_route: {
    en: 'This row names no van, so its stop, days and times are left out.',
    ko: '차량이 적혀 있지 않아 장소, 요일, 시각은 저장하지 않습니다.',
  },
};

export type ProblemCode = keyof typeof PROBLEMS;
export const PROBLEM_CODES = Object.keys(PROBLEMS) as ProblemCode[];

const ABOUT_SHEET: ProblemCode[] = [
  'no_name_column',
  'no_phone_column',
  'whose_phone',
  'other_sheet',
  'column_set_aside',
];

export const isAboutSheet = ({ code }: { code: ProblemCode }): boolean =>
  ABOUT_SHEET.includes(code);

/** As long as the longest text that a cell may give. */
const LONGEST_QUOTE = 100;

/** Why one row, or part of it, is not imported. */
export class Fault extends Error {
  readonly code: ProblemCode;
  readonly value: string;

  constructor(code: ProblemCode, cell = '') {
    const value =
      cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE).toWellFormed()}…` : cell;
    // Every row may have one, and a stack trace would keep that row's cells in memory.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(value ? `“${value}”: ${PROBLEMS[code].en}` : PROBLEMS[code].en);
    Error.stackTraceLimit = stackTraceLimit;
    this.code = code;
    this.value = value;
  }
}

/** What `read` gives, or undefined once its fault has been added to `faults`. */
export function attempt<Value>(faults: Fault[], read: () => Value): Value | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    faults.push(error);
    return undefined;
  }
}
