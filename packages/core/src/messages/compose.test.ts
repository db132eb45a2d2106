import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { AlertKind } from '../contract/alerts.ts';
import { MessageType } from '../contract/notice.ts';
import { composeMessage } from './compose.ts';
import { TOPIC_OF, type News } from './news.ts';
import { TEMPLATES, variablesIn, type TemplateCode } from './templates.ts';

const occurredAt = '2027-03-08T06:02:59Z';
const names = { academy: '한빛영어', student: '김민준' };

test.for([
  ['boarding', '푸른초 정문', '푸른초 정문에서 승차했습니다.'],
  ['boarding', undefined, '차량에 승차했습니다.'],
  ['alighting', '푸른아파트', '푸른아파트에서 하차했습니다.'],
  ['alighting', undefined, '차량에서 하차했습니다.'],
  ['arrival', undefined, '학원에 도착했습니다.'],
  ['walking_departure', undefined, '도보로 하원했습니다.'],
] as const)('%s at %s names the academy and the time in Seoul', ([type, stop, ending]) => {
  const { text } = composeMessage({ type, occurredAt, variables: { ...names, stop } });
  expect(text).toBe(`[한빛영어] 김민준 학생이 15:02 ${ending}`);
});

test('every template is used, with none of its variables empty, and a secret only where it belongs', () => {
  const details = { stop: '정문', route: '1호차', days: '3월 8일(월)', week: '등원 정문' };
  const corrects = { type: 'arrival', time: '14:40' } as const;
  const wordings = [...MessageType.options, 'no_show' as const].flatMap((type) =>
    AlertKind.options.flatMap((kind) =>
      [undefined, 'LINK'].flatMap((link) =>
        [false, true].map((late) =>
          composeMessage(
            { type, occurredAt, variables: { ...names, ...details, corrects, kind, late } },
            link,
          ),
        ),
      ),
    ),
  );
  for (const wording of ['van_unreachable', 'no_calls', 'drill'] as const) {
    const variables = { ...names, ...details, wording };
    wordings.push(composeMessage({ type: 'staff_alert', occurredAt, variables }));
  }
  for (const news of Object.keys(TOPIC_OF) as News[]) {
    const variables = { ...names, ...details, news, rides: '등원', van: '2호차' };
    wordings.push(composeMessage({ type: 'announcement', occurredAt, variables }));
  }
  const used = new Set(wordings.map(({ template_code }) => template_code));
  expect(used).toEqual(new Set(Object.keys(TEMPLATES)));
  for (const { template_code, variables, text } of wordings) {
    const needed = variablesIn(TEMPLATES[template_code as TemplateCode].kakao);
    expect(needed.filter((name) => !variables[name])).toEqual([]);
    expect(needed).toEqual(expect.arrayContaining(['academy', 'time']));
    expect(/LINK|•/.test(text)).toBe(/_link|^family_/.test(template_code));
  }
});

test('a name stays as it is, whatever it looks like', async () => {
  const tricky = fc.constantFrom('#{time}', '#{link}', '$&', '$1', '<b>', '김', '#{', '}');
  await fc.assert(
    fc.property(fc.string({ unit: tricky }), (student) => {
      const variables = { academy: student, student };
      expect(composeMessage({ type: 'arrival', occurredAt, variables }).text).toBe(
        `[${student}] ${student} 학생이 15:02 학원에 도착했습니다.`,
      );
    }),
  );
});
