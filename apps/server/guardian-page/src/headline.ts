import { minutesUntil } from '@pickup/core/forecast/approach';
import type { NoEstimate } from '@pickup/core/contract/arrival-estimate';
import type { LinkedRide, LinkView, Unseen } from '@pickup/core/contract/link-view';
import { LONGEST_SILENCE } from '@pickup/core/geo';
import { koreanDay } from '@pickup/core/families/korean-day';
import { millisOf, seoulDay, seoulTime } from '@pickup/core/seoul-time';
import { html, type TemplateResult } from 'lit-html';

const NO_TIME: Record<NoEstimate | Unseen, [what: string, why: string]> = {
  learning: ['도착 시각은 아직 알 수 없습니다', '운행 기록이 생기면 알려 드립니다.'],
  stale: ['차량 위치가 들어오지 않습니다', '위치를 다시 받으면 도착 시각을 알려 드립니다.'],
  off_course: ['도착 시각을 예상하기 어렵습니다', '평소와 다른 길이나 순서로 운행하고 있습니다.'],
  passed: ['차량이 내릴 곳을 지났습니다', '아직 하차 기록이 없습니다. 학원에 전화해 주세요.'],
  no_fix_yet: ['차량 위치를 기다리고 있습니다', '위치를 받으면 이 화면에 바로 보여 드립니다.'],
  not_recorded: ['위치를 기록하지 않는 운행입니다', '승하차 시각은 이 화면에서 볼 수 있습니다.'],
  too_long: [
    '아직 하차 기록이 없습니다',
    '차량 위치는 승차 후 90분까지만 보여 드립니다. 학원에 확인해 주세요.',
  ],
  ride_over: ['운행이 끝났습니다', '하차 시각은 기록되지 않았습니다. 학원에 확인해 주세요.'],
};

/** Judged again here, so that a page which has lost its connection stops promising a time. */
export function outlook(
  { van }: LinkView,
  now: number,
): { state: 'expected'; at: string } | { state: keyof typeof NO_TIME } {
  if (typeof van === 'string') return { state: van };
  return now - millisOf(van.recordedAt) > LONGEST_SILENCE ? { state: 'stale' } : van.estimate;
}

const DID_NOT_RIDE = [
  '차량에 타지 않았습니다',
  '승차 알림은 잘못 보낸 것입니다. 학원에 확인해 주세요.',
];

export const didNotRide = ({ end }: LinkedRide): boolean => end?.type === 'did_not_ride';

export const endWord = ({ end }: LinkedRide): string =>
  end?.type === 'arrival' ? '학원 도착' : '하차';

/** Empty for today: a link opened days later must not pass for today's ride. */
export const dayIfPast = (at: string, now: number): string =>
  seoulDay(at) < seoulDay(now) ? koreanDay(seoulDay(at)) : '';

const timeBoard = (label: string, at: string, aside: string): TemplateResult => html`
  <div class="headline">
    <p class="strong">${label}</p>
    <p class="time-board">
      <time datetime=${at}>${seoulTime(at)}</time> <span class="name">${aside}</span>
    </p>
  </div>
`;

/** The one thing that the guardian opened the page to learn. */
export function headline(view: LinkView, now: number): TemplateResult {
  const { ride } = view;
  if (ride.end?.at) {
    return timeBoard(`${endWord(ride)} 시각`, ride.end.at, dayIfPast(ride.end.at, now));
  }
  const coming = outlook(view, now);
  if (coming.state === 'expected') {
    const minutes = minutesUntil(coming.at, now);
    const wait = minutes < 1 ? '곧 도착' : `약 ${minutes}분 뒤`;
    return timeBoard(`${ride.to ?? ''} 도착 예정`, coming.at, wait);
  }
  const [what, why] = didNotRide(ride) ? DID_NOT_RIDE : NO_TIME[coming.state];
  return html`
    <div class="headline">
      <p class="name">${what}</p>
      <p class="soft">${why}</p>
    </div>
  `;
}
