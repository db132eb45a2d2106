import type { LinkedRide, LinkView } from '@pickup/core/contract/link-view';
import { seoulDay, seoulTime } from '@pickup/core/seoul-time';
import { html, nothing, type TemplateResult } from 'lit-html';
import { arrivalHeadline, outlook, statement, timeBoard } from '../headline.ts';
import { icon } from '../icons.ts';
import { t } from '../text/index.ts';

const didNotRide = ({ end }: LinkedRide): boolean => end?.type === 'did_not_ride';

const endWord = ({ end }: LinkedRide): string =>
  end?.type === 'arrival' ? t.event.arrival : t.event.alighting;

/** Empty for today: a link opened days later must not pass for today's ride. */
const dayIfPast = (at: string, now: number): string =>
  seoulDay(at) < seoulDay(now) ? t.day(seoulDay(at)) : '';

/** The one thing that the guardian opened the page to learn. */
export function headline({ ride, van }: LinkView, now: number): TemplateResult {
  const endedAt = ride.end?.at;
  if (endedAt) {
    return timeBoard(t.ride.timeOf(endWord(ride)), seoulTime(endedAt), dayIfPast(endedAt, now));
  }
  if (didNotRide(ride)) return statement(t.ride.didNotRide);
  return arrivalHeadline(outlook(van, now), ride.to ?? '', now);
}

export function statusChip(ride: LinkedRide): TemplateResult {
  if (didNotRide(ride)) return html`<p class="chip" role="status">${t.standing.did_not_ride}</p>`;
  const { end } = ride;
  const done = end?.type === 'arrival' ? t.event.arrival : t.standing.alighted;
  return html`
    <p class="chip ${end ? 'done' : 'aboard'}" role="status">
      ${icon(end ? 'check' : 'van')} ${end ? done : t.standing.aboard}
    </p>
  `;
}

/** The child's two ends of the ride, with yellow on where they are now. */
export function routeLine({ ride, van }: LinkView, now: number): TemplateResult {
  if (didNotRide(ride)) return html``;
  const coming = outlook(van, now);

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
        step('current', t.standing.aboard),
        step('ahead', t.ride.toAlight, ride.to, coming.state === 'expected' ? coming.at : null),
      ];
  return html`
    <ol class="route-line">
      ${step('passed', t.event.boarding, ride.from, ride.boardedAt)} ${rest}
    </ol>
  `;
}
