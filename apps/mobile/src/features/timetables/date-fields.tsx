import { addDays, type Day } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import { Choice } from '@/ui/choice';
import { DayField } from '@/ui/day-field';
import { FieldRow } from '@/ui/field-row';
import { timetablesText } from './text';

interface BoundDay<Value> {
  value: Day | null | undefined;
  onChange: (day: Value) => void;
  error?: string;
}

const FOUR_WEEKS = 28;

/** Shows nothing for an academy's first timetable, which has no dates. */
export function DateFields({
  first,
  last,
}: {
  first: BoundDay<Day>;
  last: BoundDay<Day | null>;
}): ReactNode {
  const t = useText(timetablesText);
  const fromDay = first.value;
  if (!fromDay) return null;
  const kind = last.value ? 'vacation' : 'term';
  const usualEnd = (start: Day): Day => addDays(start, FOUR_WEEKS - 1);

  function moveFirst(day: Day): void {
    first.onChange(day);
    if (last.value && last.value < day) last.onChange(usualEnd(day));
  }

  return (
    <>
      <Choice
        label={t.kind}
        hint={t.kindHints[kind]}
        options={(['term', 'vacation'] as const).map((value) => ({ value, label: t.kinds[value] }))}
        value={kind}
        onChange={(chosen) =>
          last.onChange(chosen === 'term' ? null : (last.value ?? usualEnd(fromDay)))
        }
      />
      <FieldRow>
        <DayField label={t.firstDay} value={fromDay} error={first.error} onChange={moveFirst} />
        {last.value && <DayField label={t.lastDay} {...last} value={last.value} />}
      </FieldRow>
    </>
  );
}
