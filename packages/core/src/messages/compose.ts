import type { NoticeType } from '../runs/taps.ts';
import type { AlertKind } from '../contract/alerts.ts';
import type { MessageType } from '../contract/notice.ts';
import type { Direction } from '../contract/roster-entities.ts';
import type { OutgoingMessage } from '../dispatcher.ts';
import { MINUTE, seoulTime, type Moment } from '../seoul-time.ts';
import type { News } from './news.ts';
import { fillTemplate, TEMPLATES, type TemplateCode } from './templates.ts';

/** What a message's text is made from, as it stood when the message was queued. */
export interface MessageVariables {
  academy: string;
  /** For a staff alert: the children's names joined by commas, or empty. */
  student: string;
  /** For an approach, and for a boarding, no-show or alighting at the child's own stop. */
  stop?: string;
  /** For a notice whose tap had to wait for a signal. */
  late?: boolean;
  /** For a boarding, if the ride has one. */
  direction?: Direction;
  /** For a correction: the notice that it takes back. */
  corrects?: { type: NoticeType; time: string };
  /** For a staff alert. */
  kind?: AlertKind;
  route?: string;
  /** What it says in place of its kind's own words. */
  wording?: keyof typeof WORDING_TEMPLATES;
  /** Its recipient's name, for the incident's record. */
  to?: string;
  /** For an approach or a delay. */
  minutes?: string;
  /** For an absence or its undoing: when, such as `3월 8일(월)`, and on whose word. */
  days?: string;
  guardian?: string;
  /** What is said in place of many `days` in a row. */
  span?: string;
  /** For the answer to a request: what was asked for. */
  wish?: string;
  /** For an announcement: what it says, of which of the child's rides on `days`. */
  news?: News;
  rides?: string;
  /** For a change of van: its name and plate. */
  van?: string;
  /** For a timetable: the child's stops and times, a line each. */
  week?: string;
}

export interface MessageFacts {
  type: MessageType;
  occurredAt: Moment;
  variables: MessageVariables;
}

export type Wording = Pick<OutgoingMessage, 'template_code' | 'text' | 'variables'>;

export const DIRECTION_NAMES: Record<Direction, string> = {
  to_academy: '등원',
  from_academy: '하원',
};

const NOTICE_NAMES: Record<NoticeType, string> = {
  boarding: '승차',
  alighting: '하차',
  arrival: '학원 도착',
  walking_departure: '도보 하원',
  no_show: '미탑승',
};

const ALERT_TEMPLATES: Record<AlertKind, TemplateCode> = {
  left_at_academy: 'alert_left',
  passed_stop: 'alert_passed_stop',
  standing_still: 'alert_still',
  no_tap: 'alert_no_tap',
  aboard_too_long: 'alert_too_long',
  two_vans: 'alert_two_vans',
  not_collected: 'alert_not_collected',
  empty_check_missing: 'alert_empty_check',
  run_not_started: 'alert_not_started',
};

const WORDING_TEMPLATES = {
  van_unreachable: 'alert_unreachable',
  no_calls: 'alert_no_calls',
  drill: 'alert_drill',
} satisfies Record<string, TemplateCode>;

/** A guardian takes a notice to be about now, unless it says otherwise. */
export const LATE_AFTER = 2 * MINUTE;

const LATE_TEMPLATES: Partial<Record<TemplateCode, TemplateCode>> = {
  boarding: 'late_boarding',
  boarding_link: 'late_boarding_link',
  alighting: 'late_alighting',
  arrival: 'late_arrival',
  walking_departure: 'late_walking',
  no_show: 'late_no_show',
};

/** What staff see in place of a code or an invitation's link. */
const HIDDEN = '••••••';

/** A message in Korean. `secret` is its link or code, which only its recipient may see. */
export function composeMessage(facts: MessageFacts, secret?: string): Wording {
  const { academy, student, late } = facts.variables;
  const [prompt, details] = templateFor(facts, secret);
  const code = late ? (LATE_TEMPLATES[prompt] ?? prompt) : prompt;
  const time = seoulTime(facts.occurredAt);
  const variables = { academy, student, type: facts.type, time, ...details };
  return { template_code: code, text: fillTemplate(TEMPLATES[code].plain, variables), variables };
}

function boardingPlace(stop: string, direction?: Direction): string {
  if (!direction) return stop ? `${stop}에서` : '차량에';
  const van = `${DIRECTION_NAMES[direction]} 차량에`;
  return stop ? `${stop}에서 ${van}` : van;
}

function templateFor(
  { type, variables }: MessageFacts,
  secret: string | undefined,
): [TemplateCode, Record<string, string>?] {
  const { stop = '', corrects, kind = 'no_tap', route = '' } = variables;
  const { minutes = '5', days = '', guardian = '' } = variables;
  switch (type) {
    case 'boarding': {
      const place = boardingPlace(stop, variables.direction);
      return secret ? ['boarding_link', { place, link: secret }] : [type, { place }];
    }
    case 'no_show':
      return [type, { place: boardingPlace(stop) }];
    case 'alighting':
      return [type, { place: `${stop || '차량'}에서` }];
    case 'arrival':
    case 'walking_departure':
      return [type];
    case 'correction':
      return [type, corrects && { notice: NOTICE_NAMES[corrects.type], time: corrects.time }];
    case 'staff_alert': {
      const { wording } = variables;
      return [wording ? WORDING_TEMPLATES[wording] : ALERT_TEMPLATES[kind], { route }];
    }
    case 'approach':
      return secret
        ? ['approach_link', { minutes, stop, link: secret }]
        : [type, { minutes, stop }];
    case 'announcement': {
      const { news = 'timetable', rides = '', van = '', week = '' } = variables;
      return [news, { days, rides, minutes, van, week }];
    }
    case 'absence':
    case 'absence_undone':
      return [type, { days: variables.span ?? days, guardian: guardian || '보호자' }];
    case 'request_accepted':
    case 'request_refused':
      return [type, { days, wish: variables.wish ?? '변경' }];
    case 'family_code':
      return [type, { code: secret ?? HIDDEN }];
    case 'family_invitation':
      return [type, { link: secret ?? HIDDEN }];
  }
}
