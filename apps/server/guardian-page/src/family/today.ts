import type { FamilyChild, FamilyToday, TodaysRide } from '@pickup/core/contract/family';
import { html, nothing, type TemplateResult } from 'lit-html';
import { repeat } from 'lit-html/directives/repeat.js';
import { arrivalHeadline, outlook, timeBoard } from '../headline.ts';
import { icon } from '../icons.ts';
import { callButton } from '../parts.ts';
import { t } from '../text/index.ts';
import { vanMap } from '../van-map.ts';
import { vanStream } from '../van-stream.ts';
import { changeButton } from './change.ts';
import { dayList, daysOf, newsOf, standingChip, wayOf } from './day.ts';
import { movesOf, type Family } from './family.ts';

/** The ride that some of the children are on, or take next. */
interface NextRide {
  key: string;
  ride: TodaysRide;
  names: string[];
  academy: FamilyChild['academy'];
}

/** Siblings who ride together share one. */
function nextRides(children: FamilyChild[], rides: TodaysRide[]): NextRide[] {
  const shared = new Map<string, NextRide>();
  for (const { id, name, academy } of children) {
    const own = rides.filter(({ studentId }) => studentId === id);
    const ride =
      own.find(({ standing }) => standing === 'aboard') ??
      own.find(({ van }) => van) ??
      own.find(({ standing }) => standing === 'waiting');
    if (!ride) continue;
    const key = [ride.routeId, ride.direction, ride.stopName, ride.standing].join();
    shared.set(key, { key, ride, academy, names: [...(shared.get(key)?.names ?? []), name] });
  }
  const dueAt = ({ ride }: NextRide): string => (ride.van ? '' : (ride.plannedTime ?? '24:00'));
  return [...shared.values()].sort((a, b) => dueAt(a).localeCompare(dueAt(b)));
}

const CALLS_FOR_A_CALL = ['passed', 'too_long'];

/** All that moves with the van. */
function vanPart(
  family: Family,
  { ride, academy }: NextRide,
  tiles: FamilyToday['tiles'],
  now: number,
): TemplateResult {
  const { van, unseen, plannedTime, stopName } = ride;
  if (unseen === 'not_yet' && plannedTime) {
    return html`
      ${timeBoard(t.van.plannedAt(stopName), plannedTime)}
      <p class="aside small soft">${t.noTime.not_yet[1]}</p>
    `;
  }
  const coming = outlook(van ?? unseen ?? 'no_fix_yet', now);
  const isBoundForAcademy = ride.standing === 'aboard' && ride.direction === 'to_academy';
  const place = isBoundForAcademy ? academy.name : stopName;
  return html`
    ${arrivalHeadline(coming, ride.direction ? place : '', now)}
    ${
      CALLS_FOR_A_CALL.includes(coming.state)
        ? html`<p class="aside">${callButton(academy.phone)}</p>`
        : stopsLine(van?.stopsAway)
    }
    ${van ? vanMap(van, tiles, family.token, now, ride.direction ? place : '') : nothing}
    ${van || unseen === 'no_fix_yet' ? vanStream(movesOf(family, ride)) : nothing}
  `;
}

function stopsLine(stops: number | null | undefined): TemplateResult | typeof nothing {
  if (!stops) return nothing;
  const rings = Array.from({ length: stops }, () => html`<i></i>`);
  return html`<p class="aside stops strong">
    <span class="rings">${icon('van')}${rings}</span>${t.van.stopsAway(stops)}
  </p>`;
}

function childsDay(
  family: Family,
  child: FamilyChild,
  rides: TodaysRide[],
): TemplateResult | typeof nothing {
  const [day] = daysOf(child, rides);
  if (!day) return nothing;
  return html`
    <section aria-label=${child.name}>
      <div class="heading">
        <h2>${child.name} <span class="small soft">${child.academy.name}</span></h2>
        ${changeButton(child, day)}
      </div>
      ${dayList(family, child, day)}
    </section>
  `;
}

export function todayTab(
  family: Family,
  children: FamilyChild[],
  { rides, tiles }: FamilyToday,
): TemplateResult {
  const now = family.today.now();
  const academies = new Map(children.map(({ academy }) => [academy.phone, academy.name]));
  const nextRide = (next: NextRide): TemplateResult => html`
    <article>
      <div class="heading aside">
        <h2>${next.names.join(', ')} · ${wayOf(next.ride)}</h2>
        ${standingChip(next.ride)}
      </div>
      ${newsOf(next.ride)} ${vanPart(family, next, tiles, now)}
    </article>
  `;
  return html`
    ${repeat(nextRides(children, rides), ({ key }) => key, nextRide)}
    ${children.map((child) => childsDay(family, child, rides))}
    <div class="calls">
      ${Array.from(academies, ([phone, name]) => callButton(phone, academies.size > 1 ? name : t.call))}
    </div>
  `;
}
