import type { NoEstimate } from '@pickup/core/contract/arrival-estimate';
import type { Unseen, VanPosition } from '@pickup/core/contract/link-view';
import { minutesUntil } from '@pickup/core/forecast/approach';
import { LONGEST_SILENCE } from '@pickup/core/geo';
import { millisOf, seoulTime } from '@pickup/core/seoul-time';
import { html, type TemplateResult } from 'lit-html';
import { t } from './text/index.ts';

export type Outlook = { state: 'expected'; at: string } | { state: NoEstimate | Unseen };

/** Judged again here, so that a page which has lost its connection stops promising a time. */
export function outlook(van: VanPosition | Unseen, now: number): Outlook {
  if (typeof van === 'string') return { state: van };
  return now - millisOf(van.recordedAt) > LONGEST_SILENCE ? { state: 'stale' } : van.estimate;
}

export const timeBoard = (label: string, time: string, aside = ''): TemplateResult => html`
  <div class="headline">
    <p class="strong">${label}</p>
    <p class="time-board"><time>${time}</time> <span class="name">${aside}</span></p>
  </div>
`;

export const statement = ([what, why]: string[]): TemplateResult => html`
  <div class="headline">
    <p class="name">${what}</p>
    <p class="soft">${why}</p>
  </div>
`;

/** When the van reaches a place, or why that cannot be said. */
export function arrivalHeadline(coming: Outlook, place: string, now: number): TemplateResult {
  if (coming.state !== 'expected') return statement(t.noTime[coming.state]);
  const minutes = minutesUntil(coming.at, now);
  const wait = minutes < 1 ? t.van.soon : t.van.inMinutes(minutes);
  return timeBoard(t.van.expectedAt(place), seoulTime(coming.at), wait);
}
