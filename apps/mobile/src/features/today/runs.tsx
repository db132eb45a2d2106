import type { TodayRider, Today, TodayRun } from '@pickup/core/contract/today';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonText, useText } from '@/text';
import { Inline, Section } from '@/ui/layout';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { RunRow } from './run-row';
import { todayText } from './text';
import { useVans } from './use-vans';

/** Vans on the road come first, or by evening the day's finished runs would hide them. */
const rankOf = ({ trip }: TodayRun): number => (trip ? (trip.state === 'active' ? 0 : 2) : 1);

export function Runs({ today }: { today: Today }): ReactNode {
  const t = useText(todayText);
  const common = useText(commonText);
  const vans = useVans();
  const names = new Map(today.students.map(({ id, name }) => [id, name]));
  const runs = today.runs
    .filter(({ trip, seats }) => trip ?? seats.length > 0)
    .sort((a, b) => rankOf(a) - rankOf(b));

  const count = (...wanted: TodayRider['standing'][]): number =>
    runs.flatMap(({ seats }) => seats).filter(({ standing }) => wanted.includes(standing)).length;
  const totals = [
    [common.status.aboard, count('aboard'), 'aboard'],
    [common.status.waiting, count('waiting'), 'ink'],
    [t.arrived, count('alighted', 'walked'), 'done'],
  ] as const;
  const date = [common.day(today.day), today.closed && t.closed].filter(Boolean).join(' · ');

  return (
    <Section title={t.runs} action={<Text color="inkSoft">{date}</Text>}>
      {runs.length === 0 ? (
        <Empty icon="calendar" title={t.noRuns} />
      ) : (
        <Inline>
          {totals.map(([label, total, color]) => (
            <View key={label} accessible style={{ flexGrow: 1, flexBasis: 80 }}>
              <Text variant="display" color={color}>
                {total}
              </Text>
              <Text variant="small" color="inkSoft">
                {label}
              </Text>
            </View>
          ))}
        </Inline>
      )}
      <View>
        {runs.map((run) => (
          <RunRow
            key={run.route.id}
            {...{ run, names }}
            van={vans.find(({ routeId }) => routeId === run.route.id)}
          />
        ))}
      </View>
    </Section>
  );
}
