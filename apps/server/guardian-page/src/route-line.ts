import type { LinkedRide, LinkView } from '@pickup/core/contract/link-view';
import { seoulTime } from '@pickup/core/seoul-time';
import { html, nothing, type TemplateResult } from 'lit-html';
import { dayIfPast, didNotRide, endWord, outlook } from './headline.ts';
import { icon } from './icons.ts';

export function statusChip(ride: LinkedRide): TemplateResult {
  if (didNotRide(ride)) return html`<p class="chip" role="status">타지 않음</p>`;
  const { end } = ride;
  const done = end?.type === 'arrival' ? '학원 도착' : '하차 완료';
  return html`
    <p class="chip ${end ? 'done' : 'aboard'}" role="status">
      ${icon(end ? 'check' : 'van')} ${end ? done : '탑승 중'}
    </p>
  `;
}

/** The child's two ends of the ride, with yellow on where they are now. */
export function routeLine(view: LinkView, now: number): TemplateResult {
  const { ride } = view;
  if (didNotRide(ride)) return html``;
  const coming = outlook(view, now);

  const step = (
    mark: 'passed' | 'current' | 'ahead',
    what: string,
    place?: string | null,
    at?: string | null,
  ): TemplateResult => html`
    <li class=${mark}>
      <p><span class="strong">${what}</span> <span class="soft">${place}</span></p>
      ${at ? html`<time datetime=${at}>${dayIfPast(at, now)} ${seoulTime(at)}</time>` : nothing}
    </li>
  `;

  const rest = ride.end
    ? [step('current', endWord(ride), ride.to, ride.end.at)]
    : [
        step('current', '탑승 중'),
        step('ahead', '하차 예정', ride.to, coming.state === 'expected' ? coming.at : null),
      ];
  return html`
    <ol class="route-line">
      ${step('passed', '승차', ride.from, ride.boardedAt)} ${rest}
    </ol>
  `;
}
