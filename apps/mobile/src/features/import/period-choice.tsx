import type { ImportResult } from '@pickup/core/contract/roster-files';
import { MINUTE, seoulDay } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import { Choice } from '@/ui/choice';
import { DayField } from '@/ui/day-field';
import { FieldRow } from '@/ui/field-row';
import { useNow } from '@/ui/use-now';
import { importText } from './text';
import type { Choices, Period, PreviewProps } from './use-import';

const PERIODS: Period[] = ['now', 'fromDay', 'between'];

/** A vacation's sheet must not replace the term by an oversight, so it starts out asking for dates. */
const periodOf = ({ title }: ImportResult, { period }: Choices): Period =>
  period ?? (/방학|vacation/i.test(title) ? 'between' : 'now');

export function lacksDates(result: ImportResult, choices: Choices): boolean {
  const period = periodOf(result, choices);
  return period !== 'now' && !(period === 'between' ? choices.toDay : choices.fromDay);
}

export function PeriodChoice({ result, choices, choose }: PreviewProps): ReactNode {
  const t = useText(importText);
  const today = seoulDay(useNow(MINUTE));
  const period = periodOf(result, choices);
  const { fromDay = today, toDay } = choices;
  const { name, toDay: lastDay } = result.timetable;
  const endsSoon = period === 'now' && lastDay !== null;

  return (
    <>
      <Choice
        label={t.period}
        hint={endsSoon ? t.intoDated(name, lastDay) : t.periodHints[period]}
        options={PERIODS.map((value) => ({ value, label: t.periods[value] }))}
        value={period}
        onChange={(chosen) =>
          choose({
            period: chosen,
            fromDay: chosen === 'now' ? undefined : choices.fromDay,
            toDay: undefined,
          })
        }
      />
      {period !== 'now' && (
        <FieldRow>
          <DayField
            label={t.firstDay}
            value={fromDay}
            onChange={(day) =>
              choose({ fromDay: day, toDay: toDay && toDay >= day ? toDay : undefined })
            }
          />
          {period === 'between' && (
            <DayField
              label={t.lastDay}
              value={toDay ?? fromDay}
              error={toDay && toDay < fromDay ? t.lastBeforeFirst : undefined}
              onChange={(day) => choose({ toDay: day })}
            />
          )}
        </FieldRow>
      )}
    </>
  );
}
