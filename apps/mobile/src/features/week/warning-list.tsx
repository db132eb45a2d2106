import type { PlanWarning, Week } from '@pickup/core/contract/week';
import { weekdayOf } from '@pickup/core/seoul-time';
import { formatWeekdays, inWeekOrder } from '@pickup/core/timetable/weekdays';
import { useState, type ReactNode } from 'react';
import { useLanguage, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useIsWide } from '@/ui/theme';
import { weekText } from './text';

const PROBLEMS_AT_FIRST = 3;
const NAMES_SHOWN = 5;

interface Problem extends Pick<PlanWarning, 'kind' | 'routeIds'> {
  key: string;
  /** By id. */
  names: Map<string, string>;
  weekdays: number[];
}

/** Warnings of one kind about the same routes are one problem, on however many days. */
function problemsOf(warnings: Week['warnings']): Problem[] {
  const problems = new Map<string, Problem>();
  for (const { kind, routeIds, day, subjectId, subjectName } of warnings) {
    const key = [kind, ...routeIds].join();
    const problem: Problem = problems.get(key) ?? {
      key,
      kind,
      routeIds,
      names: new Map(),
      weekdays: [],
    };
    problem.names.set(subjectId, subjectName);
    problem.weekdays.push(weekdayOf(day));
    problems.set(key, problem);
  }
  return [...problems.values()];
}

export function WarningList({ week }: { week: Week }): ReactNode {
  const t = useText(weekText);
  const language = useLanguage();
  const wide = useIsWide();
  const [showsAll, setShowsAll] = useState(false);
  const problems = problemsOf(week.warnings);
  if (problems.length === 0) return null;

  const shown = showsAll ? problems : problems.slice(0, PROBLEMS_AT_FIRST);
  const routes = week.vans.flatMap((van) => van.routes);

  function titleOf({ kind, names }: Problem): string {
    const first = [...names.values()].slice(0, NAMES_SHOWN).join(', ');
    const more = names.size - NAMES_SHOWN;
    return t.warningAbout[kind](more > 0 ? t.andMore(first, more) : first);
  }

  function whenAndWhere({ weekdays, routeIds }: Problem): string {
    const names = routeIds.map((routeId) => routes.find(({ id }) => id === routeId)?.name);
    return `${formatWeekdays(inWeekOrder(weekdays), language)} · ${names.join(' / ')}`;
  }

  return (
    <Banner
      tone="danger"
      title={t.problems(problems.length)}
      message={shown.map((it) => `${titleOf(it)} (${whenAndWhere(it)})`).join('\n')}
    >
      {shown.length < problems.length && (
        <Button
          style={!wide && { width: '100%' }}
          label={t.showAll}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Banner>
  );
}
