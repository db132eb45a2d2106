import { randomUUID } from 'node:crypto';
import { isAboardKind } from '@pickup/core/contract/alert-kind';
import { createSighting, getRunWatch, type AlertKind } from '@pickup/core/contract/alerts';
import { acknowledgeAlert } from '@pickup/core/contract/incidents';
import { confirmEmptyVan } from '@pickup/core/contract/safety';
import { closeTrip } from '@pickup/core/contract/sends';
import { startTrip, uploadPoints } from '@pickup/core/contract/trips';
import { isAboard, isAwaited } from '@pickup/core/runs/standing';
import { MINUTE } from '@pickup/core/seoul-time';
import { randomFrom } from './drives.ts';
import type { DrillRun } from './fleet.ts';
import { ringsByItself } from './own-alarm.ts';
import type { Outcome } from './report.ts';
import type { StagedVan } from './van.ts';

export interface SeenAlert {
  id: string;
  kind: AlertKind;
  studentIds: string[];
}

/** Something that the crew or its phone does. It reaches the server when there is a signal. */
interface Deed {
  at: number;
  send: (ageMs: number) => Promise<unknown>;
}

/** A crew that follows one script through the public API, and answers its phone within a minute. */
export async function crewFor(van: StagedVan, run: DrillRun, start: number) {
  const { script } = run;
  const { call } = van.chaperone;
  const [board, watch] = await Promise.all([van.board(), call(getRunWatch, { params: van.route })]);
  const random = randomFrom(`${run.trace} ${script.until}`);
  const instant = (time: number) => new Date(start + time).toISOString();
  const idsOf = (children: number[]) => children.map((child) => van.students[child - 1]!.id);
  const outcome: Outcome = { ...run, namedAt: new Map(), prompts: new Set() };
  const answered = new Set<string>();
  const params = { id: '' };
  let deeds: Deed[] = [];
  let open: readonly SeenAlert[] = [];

  const taps = script.taps.map(({ at, type, children }) => ({
    type,
    studentIds: idsOf(children),
    tappedAt: start + at,
  }));
  const fixes = script.fixes.map(({ at, lat, lng }) => ({ lat, lng, recordedAt: start + at }));
  if (ringsByItself(board, watch, taps, fixes)) outcome.prompts.add('own_alarm');

  function plan(at: number | undefined, send: Deed['send']) {
    if (at !== undefined) deeds = [...deeds, { at, send }].sort((a, b) => a.at - b.at);
  }

  plan(script.departAt, async (ageMs) => {
    const body = { localId: randomUUID(), routeId: van.route.id, ageMs };
    params.id = (await call(startTrip, { body })).id;
  });
  for (const { at, type, children } of script.taps) {
    const studentIds = idsOf(children);
    plan(at, async (ageMs) => {
      const [notice] = await van.tap(
        type,
        studentIds.map((id) => ({ id })),
        { ageMs },
      );
      params.id = notice!.tripId!;
    });
  }
  for (const { at, ...position } of script.fixes) {
    const points = [{ ...position, recordedAt: instant(at) }];
    plan(at, (ageMs) =>
      call(uploadPoints, { params, body: { sentAt: instant(at + ageMs), points } }),
    );
  }
  plan(script.emptyCheckAt, () => call(confirmEmptyVan, { params }));

  async function playUpTo(time: number) {
    const { noSignal } = script;
    if (noSignal && noSignal.from <= time && time < noSignal.until) return;
    while (deeds[0] && deeds[0].at <= time) {
      const { at, send } = deeds.shift()!;
      await send(time - at);
    }
  }

  /** A crew that has forgotten a child answers nothing. */
  function hear({ id, kind, studentIds }: SeenAlert, time: number) {
    outcome.prompts.add(kind);
    for (const [index, student] of van.students.entries()) {
      const isNew = studentIds.includes(student.id) && !outcome.namedAt.has(index + 1);
      if (isNew) outcome.namedAt.set(index + 1, time);
    }
    if (script.forgotten.length > 0 || answered.has(id)) return;
    answered.add(id);
    plan(time + random() * MINUTE, async (ageMs) => {
      answered.delete(id);
      if (!open.some((alert) => alert.id === id)) return;
      if (isAboardKind(kind))
        await call(createSighting, { params, body: { localId: randomUUID(), ageMs } });
      else await call(acknowledgeAlert, { params: { id } }).then(() => answered.add(id));
    });
  }

  function see(alerts: readonly SeenAlert[], time: number) {
    open = alerts;
    for (const alert of alerts) hear(alert, time);
  }

  function isOver(time: number) {
    const { forgotten, until } = script;
    // Later days are judged by what these taps teach, so the server must have all of them.
    if (script.taps.some(({ at }) => at > time)) return false;
    const allNamed =
      forgotten.length > 0 && forgotten.every(({ child }) => outcome.namedAt.has(child));
    return time > until || (allNamed && outcome.toldAt !== undefined);
  }

  /** The director accounts for everyone, so that tomorrow starts clean. */
  async function tidyUp() {
    const { trip, students } = await van.board();
    if (trip?.state === 'active') {
      const children = students
        .filter(isAboard)
        .map(({ id }) => ({ studentId: id, reason: '귀가 확인' }));
      await van.admin.call(closeTrip, { params: trip, body: { children } });
    }
    if (trip) await call(confirmEmptyVan, { params: trip });
    const awaited = students.filter(isAwaited);
    if (awaited.length > 0) await van.tap('no_show', awaited);
  }

  return { van, outcome, playUpTo, see, isOver, tidyUp };
}

export type Crew = Awaited<ReturnType<typeof crewFor>>;
