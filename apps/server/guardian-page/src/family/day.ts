import type { FamilyChild, FamilyDay, FamilyRide, TodaysRide } from '@pickup/core/contract/family';
import type { FamilyRequest } from '@pickup/core/contract/family-requests';
import { seoulTime, type Day } from '@pickup/core/seoul-time';
import { html, nothing, type TemplateResult } from 'lit-html';
import { icon, type IconName } from '../icons.ts';
import { t } from '../text/index.ts';
import type { Family } from './family.ts';

type Standing = FamilyRide['standing'];
type Ride = FamilyRide & Partial<Pick<TodaysRide, 'events'>>;

const LOOKS: Record<Standing, [tone: string, icon: IconName]> = {
  waiting: ['plain', 'clock'],
  aboard: ['aboard', 'van'],
  alighted: ['done', 'check'],
  walked: ['done', 'check'],
  absent: ['plain', 'minus'],
  moved: ['plain', 'minus'],
  did_not_ride: ['danger', 'info'],
  no_show: ['danger', 'info'],
  missed: ['danger', 'info'],
  cancelled: ['danger', 'minus'],
};

export function standingChip({ standing, events = [] }: Ride): TemplateResult {
  const [tone, name] = LOOKS[standing];
  const hasArrived = standing === 'alighted' && events.at(-1)?.type === 'arrival';
  const words = hasArrived ? t.event.arrival : t.standing[standing];
  return html`<span class="chip ${tone}">${icon(name)} ${words}</span>`;
}

export const wayOf = ({ direction }: FamilyRide): string => t.way[direction ?? 'unknown'];

/** What staff have announced of a ride that is still to be made, or under way. */
export function newsOf({
  standing,
  delayMinutes,
  otherVan,
}: FamilyRide): TemplateResult | typeof nothing {
  const news = [delayMinutes > 0 && t.week.delayed(delayMinutes), otherVan && t.week.otherVan];
  const words = news.filter(Boolean).join(' · ');
  if (!words || (standing !== 'waiting' && standing !== 'aboard')) return nothing;
  return html`<p class="caution news">${icon('info')} ${words}</p>`;
}

/** Closing a forgotten trip says nothing of when the child got off. */
const happenings = ({ events = [] }: Ride): string =>
  events
    .filter(({ type }) => type !== 'accounted_for' && type !== 'did_not_ride')
    .map(({ type, occurredAt }) => `${seoulTime(occurredAt)} ${t.event[type]}`)
    .join(' · ');

function undoButton(family: Family, child: FamilyChild, day: Day, ride: Ride): TemplateResult {
  async function undo(): Promise<string> {
    const body = { fromDay: day, toDay: day, routeId: ride.routeId, absent: false };
    await family.change('PUT', `/students/${child.id}/absence`, body);
    return t.absence.undone;
  }
  const label = `${child.name} ${t.day(day)} ${wayOf(ride)} ${t.week.ridesAgain}`;
  return html`<button class="button" aria-label=${label} @click=${() => family.action.run(undo)}>
    ${t.week.ridesAgain}
  </button>`;
}

function rideRow(family: Family, child: FamilyChild, day: Day, ride: Ride): TemplateResult {
  const isAbsent = ride.standing === 'absent';
  const remark = isAbsent && ride.excused ? t.absence.byAcademy : happenings(ride);
  return html`
    <li class="ride ${isAbsent || ride.standing === 'cancelled' ? 'off' : ''}">
      <time>${ride.plannedTime ?? html`<span class="small soft">${t.week.untimed}</span>`}</time>
      <div>
        <p><span class="strong">${wayOf(ride)}</span> <span class="soft">${ride.stopName}</span></p>
        ${newsOf(ride)}
        ${
          ride.standing === 'waiting'
            ? nothing
            : html`<p class="remark small">
                ${standingChip(ride)} <span class="soft">${remark}</span>
              </p>`
        }
      </div>
      ${isAbsent && !ride.excused ? undoButton(family, child, day, ride) : nothing}
    </li>
  `;
}

function requestRow(
  family: Family,
  { id, studentId, classId, name, state }: FamilyRequest,
): TemplateResult {
  const takeBack = (): unknown =>
    family.action.run(() => family.change('DELETE', `/students/${studentId}/requests/${id}`));
  return html`
    <li class="request ${state}">
      <p>
        <span class="strong">${t.week.request[state]}</span><br />
        ${t.change.kind[classId ? 'class' : 'stop']}: ${name}
      </p>
      ${state === 'waiting' ? html`<button class="button" @click=${takeBack}>${t.week.takeBack}</button>` : nothing}
    </li>
  `;
}

/** A child's coming days, of which today has the fresher rides, with what has happened on them. */
export function daysOf(child: FamilyChild, todaysRides: TodaysRide[]): FamilyChild['days'] {
  const rides = todaysRides.filter(({ studentId }) => studentId === child.id);
  return child.days.map((day, index) => (index === 0 ? { ...day, rides } : day));
}

/** A child's rides on one day, and what has been asked about them. */
export function dayList(
  family: Family,
  child: FamilyChild,
  { day, closed, rides }: FamilyDay,
): TemplateResult {
  const requests = child.requests.filter((request) => request.day === day);
  return html`
    <ul class="rides">
      ${rides.length === 0 ? html`<li class="soft">${closed ? t.week.closed : t.week.noRides}</li>` : nothing}
      ${rides.map((ride) => rideRow(family, child, day, ride))}
      ${requests.map((request) => requestRow(family, request))}
    </ul>
  `;
}
