import { MessageType, NoticeStatus } from '@pickup/core/contract/notice';
import { spansEveryDay, type NoticeFilter } from '@pickup/core/contract/notices';
import { listRoutes } from '@pickup/core/contract/routes';
import type { Day } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { DayField } from '@/ui/day-field';
import { FieldRow } from '@/ui/field-row';
import { Inline } from '@/ui/layout';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { StudentFilter } from './student-filter';
import { noticeText } from './text';

export type Filters = Omit<NoticeFilter, 'before'> & { date: Day; everyDay?: boolean };

export const queryFor = ({ everyDay, ...filters }: Filters): NoticeFilter =>
  everyDay && spansEveryDay(filters) ? { ...filters, date: undefined } : filters;

interface LogFiltersProps {
  value: Filters;
  onChange: (filters: Filters) => void;
}

/** Always in sight on a wide window; behind a button on a phone, to leave room for the log. */
export function LogFilters({ value, onChange }: LogFiltersProps): ReactNode {
  const t = useText(noticeText);
  const common = useText(commonText);
  const wide = useIsWide();
  const [unfolded, setUnfolded] = useState(false);
  const routes = useAnswer(listRoutes).data ?? [];
  const { date, everyDay = false, ...narrowing } = value;
  const count = Object.values(narrowing).filter(Boolean).length;
  const set = (change: Partial<Filters>): void => onChange({ ...value, ...change });
  const all = { value: undefined, label: t.all };

  return (
    <>
      {!wide && (
        <Inline style={{ justifyContent: 'space-between' }}>
          <Text variant="name">{queryFor(value).date ? common.day(date) : t.all}</Text>
          <Button
            icon={unfolded ? 'up' : 'down'}
            label={t.filters(count)}
            onPress={() => setUnfolded(!unfolded)}
          />
        </Inline>
      )}
      {(wide || unfolded) && (
        <FieldRow>
          <DayField
            label={t.date}
            value={date}
            onChange={(day) => set({ date: day, everyDay: false })}
          />
          <StudentFilter value={value.studentId} onChange={(studentId) => set({ studentId })} />
          <Select
            label={t.kind}
            value={value.type}
            options={[all, ...MessageType.options.map((it) => ({ value: it, label: t.type[it] }))]}
            onChange={(type) => set({ type })}
          />
          <Select
            label={t.route}
            value={value.routeId}
            options={[all, ...routes.map(({ id, name }) => ({ value: id, label: name }))]}
            onChange={(routeId) => set({ routeId })}
          />
          <Select
            label={t.result}
            value={value.status}
            options={[
              all,
              ...NoticeStatus.options.map((it) => ({ value: it, label: t.status[it] })),
            ]}
            onChange={(status) => set({ status })}
          />
        </FieldRow>
      )}
      {(wide || unfolded) && count > 0 && (
        <Inline gap={16}>
          <Button icon="close" label={t.clearFilters} onPress={() => onChange({ date })} />
          {spansEveryDay(value) && (
            <Checkbox
              label={t.everyDay}
              checked={everyDay}
              onChange={(on) => set({ everyDay: on })}
            />
          )}
        </Inline>
      )}
    </>
  );
}
