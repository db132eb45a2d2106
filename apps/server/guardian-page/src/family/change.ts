import type { FamilyChild, FamilyRide } from '@pickup/core/contract/family';
import { html, nothing, type TemplateResult } from 'lit-html';
import { callButton, caution } from '../parts.ts';
import { t } from '../text/index.ts';
import { wayOf } from './day.ts';
import type { Family } from './family.ts';
import { choice, onSubmit, type Fields } from './form.ts';

type ChildsDay = FamilyChild['days'][number];
type Kind = 'absence' | 'stop' | 'class';
type Option = [value: string, label: string];

const WHOLE_DAY = 'day';
const SEVERAL_DAYS = 'days';

const awaited = ({ rides }: ChildsDay): FamilyRide[] =>
  rides.filter(({ standing }) => standing === 'waiting');

const rideOption = (ride: FamilyRide): Option => [
  ride.routeId,
  `${wayOf(ride)} ${ride.plannedTime ?? ''}`.trim(),
];

/** What each kind of change can be about on a day. */
function optionsOn(day: ChildsDay): Record<Kind, Option[]> {
  const rides = awaited(day).map(rideOption);
  const wholeDay: Option[] = rides.length > 1 ? [[WHOLE_DAY, t.change.wholeDay]] : [];
  return {
    absence: rides.length > 0 ? [...wholeDay, ...rides, [SEVERAL_DAYS, t.change.severalDays]] : [],
    stop: rides,
    class: day.rides.some(({ late }) => late)
      ? []
      : day.otherClasses.map(({ id, name, startTime }) => [id, `${name} ${startTime}`]),
  };
}

const kindsOn = (day: ChildsDay): Kind[] =>
  (['absence', 'stop', 'class'] as const).filter((kind) => optionsOn(day)[kind].length > 0);

export function changeButton(child: FamilyChild, day: ChildsDay): TemplateResult | typeof nothing {
  if (kindsOn(day).length === 0) return nothing;
  const label = `${child.name} ${t.day(day.day)} ${t.week.change}`;
  return html`<a class="button" href="#change/${child.id}/${day.day}" aria-label=${label}
    >${t.week.change}</a
  >`;
}

/** The form for one child's day: not riding, another stop, or another class. */
export function changeScreen(
  family: Family,
  child: FamilyChild,
  day: ChildsDay,
  leave: () => void,
): () => TemplateResult {
  const { action } = family;
  const kinds = kindsOn(day);
  let kind = kinds[0] ?? 'absence';
  let chosen: string | undefined;
  let mustCall = false;

  const subject = (): string => chosen ?? optionsOn(day)[kind][0]?.[0] ?? '';

  async function report({ until = day.day, note }: Fields): Promise<string | undefined> {
    const routeId = [WHOLE_DAY, SEVERAL_DAYS].includes(subject()) ? null : subject();
    const body = { fromDay: day.day, toDay: until, routeId, note, absent: true };
    const answer = await family.change<{ late: boolean }>(
      'PUT',
      `/students/${child.id}/absence`,
      body,
    );
    mustCall = answer.late;
    if (mustCall) return undefined;
    leave();
    return t.absence.reported;
  }

  async function ask({ stopName, note }: Fields): Promise<string> {
    const wish = kind === 'stop' ? { routeId: subject(), stopName } : { classId: subject() };
    await family.change('POST', `/students/${child.id}/requests`, {
      ...wish,
      kind,
      day: day.day,
      note,
    });
    leave();
    return t.change.requested;
  }

  const submit = onSubmit((fields) =>
    action.run(() => (kind === 'absence' ? report(fields) : ask(fields))),
  );

  const untilField = (): TemplateResult => html`
    <label class="field">
      ${t.change.until}
      <input
        name="until"
        type="date"
        required
        min=${day.day}
        max=${child.days[child.days.length - 1]?.day ?? nothing}
      />
    </label>
  `;

  const form = (): TemplateResult => html`
    <form @submit=${submit}>
      ${choice({
        name: 'kind',
        label: t.change.what,
        options: kinds.map((it) => [it, t.change.kind[it]]),
        chosen: kind,
        onChoose(value) {
          kind = value;
          chosen = undefined;
        },
      })}
      ${choice({
        name: 'subject',
        label: kind === 'class' ? t.change.class : t.change.which,
        options: optionsOn(day)[kind],
        chosen: subject(),
        onChoose: (value) => (chosen = value),
      })}
      ${subject() === SEVERAL_DAYS ? untilField() : nothing}
      ${kind === 'stop' ? html`<label class="field">${t.change.stop}<input name="stopName" required maxlength="50" /></label>` : nothing}
      <label class="field"
        >${t.change.note}<input name="note" maxlength="100" autocomplete="off"
      /></label>
      ${kind === 'absence' ? nothing : html`<p class="small soft">${t.change.needsAnswer}</p>`}
      ${action.outcome()}
      <button class="button next" aria-busy=${action.busy}>
        ${kind === 'absence' ? t.change.report : t.change.request}
      </button>
    </form>
  `;

  return () => html`
    <main>
      <header>
        <div>
          <p class="soft">${t.day(day.day)}</p>
          <h1>${child.name}</h1>
        </div>
        <button class="button" @click=${leave}>${t.back}</button>
      </header>
      <section>
        ${mustCall ? caution(t.absence.late) : form()} ${callButton(child.academy.phone)}
      </section>
    </main>
  `;
}
