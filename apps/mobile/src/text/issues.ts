import type * as z from '@pickup/core/shaken/zod';
import { defineText, textNow } from './language';

const text = defineText({
  ko: {
    required: '입력해 주세요.',
    chooseOne: '하나 이상 선택해 주세요.',
    invalid: '입력한 내용을 확인해 주세요.',
    shortest: (length: number) => `${length}자 이상 입력해 주세요.`,
    longest: (length: number) => `${length}자까지 입력할 수 있습니다.`,
    least: (number: number) => `${number} 이상이어야 합니다.`,
    most: (number: number) => `${number} 이하여야 합니다.`,
    rules: {
      email: '이메일 주소를 확인해 주세요.',
      time: '시각을 14:30처럼 입력해 주세요.',
      guid: '선택해 주세요.',
      mobile: '휴대폰 번호를 010-0000-1234처럼 입력해 주세요.',
      phone: '전화번호를 02-000-1234처럼 입력해 주세요.',
      pin: '37.56650, 126.97800처럼 위도와 경도를 입력해 주세요.',
      printable: '줄바꿈 없이 입력해 주세요.',
      password: '문자와 숫자를 모두 넣어 주세요.',
      mismatch: '비밀번호가 서로 다릅니다.',
      code: '코드를 다시 확인해 주세요.',
      dayOrder: '마지막 날이 첫날보다 빠릅니다.',
      timeOrder: '끝나는 시각은 시작보다 늦어야 합니다.',
      span: '마지막 날은 첫날부터 1년 안이어야 합니다.',
      repeated: '다른 보호자와 번호가 같습니다.',
      overlapping: '같은 노선은 장소와 요일이 모두 달라야 합니다.',
    },
  },
  en: {
    required: 'Fill this in.',
    chooseOne: 'Choose at least one.',
    invalid: 'Check this entry.',
    shortest: (length) => `Use at least ${length} characters.`,
    longest: (length) => `Use at most ${length} characters.`,
    least: (number) => `It must be ${number} or more.`,
    most: (number) => `It must be ${number} or less.`,
    rules: {
      email: 'Check the email address.',
      time: 'Type a time such as 14:30.',
      guid: 'Choose one.',
      mobile: 'Type a mobile number such as 010-0000-1234.',
      phone: 'Type a phone number such as 02-000-1234.',
      pin: 'Type a latitude and a longitude, such as 37.56650, 126.97800.',
      printable: 'Keep it on one line.',
      password: 'Use both letters and digits.',
      mismatch: 'The passwords differ.',
      code: 'Check the code.',
      dayOrder: 'The last day is before the first.',
      timeOrder: 'It must end after it starts.',
      span: 'The last day must come within a year after the first.',
      repeated: 'Another guardian has this number.',
      overlapping: 'The same route needs another stop and other weekdays.',
    },
  },
});

/** A field's fault in words. A refinement names its words with `params.rule`. */
export function issueText(issue: z.core.$ZodIssue): string {
  const t = textNow(text);
  const rules: Record<string, string> = t.rules;
  if (issue.input === '' || issue.input === undefined) return t.required;
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'array') return t.chooseOne;
      return (issue.origin === 'string' ? t.shortest : t.least)(Number(issue.minimum));
    case 'too_big':
      return (issue.origin === 'string' ? t.longest : t.most)(Number(issue.maximum));
    case 'invalid_format':
      return rules[issue.format] ?? t.invalid;
    case 'custom':
      return rules[String(issue.params?.rule)] ?? t.invalid;
    default:
      return t.invalid;
  }
}
