import type { Today } from '@pickup/core/contract/today';
import { seoulTime } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AnnounceButton, AnnouncedChanges } from '@/features/announcements';
import { commonText, useText } from '@/text';
import { Inline, Section } from '@/ui/layout';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { countChildren } from './model/children';
import { dayClockOf } from './model/day-clock';
import { vanDaysOf } from './model/van-days';
import { todayText } from './text';
import { VanLane } from './van-lane';

/** With more vans than this, their children's names would push the other vans out of sight. */
const MOST_VANS_DETAILED = 4;

const COUNTS = [
  ['aboard', 'aboard'],
  ['toRide', 'ink'],
  ['done', 'ink'],
  ['notRidden', 'inkSoft'],
] as const;

interface RunsProps {
  today: Today;
  names: ReadonlyMap<string, string>;
}

export function Runs({ today, names }: RunsProps): ReactNode {
  const t = useText(todayText);
  const common = useText(commonText);
  const counts = countChildren(today);
  const vans = vanDaysOf(today);
  const clock = dayClockOf(
    today,
    vans.flatMap(({ runs }) => runs),
  );
  const moment = `${common.day(today.day)} ${seoulTime(today.asOf)}`;
  const date = today.closed ? `${moment} · ${t.closed}` : moment;

  return (
    <Section title={t.runs} action={<Text color="inkSoft">{date}</Text>}>
      {vans.length === 0 ? (
        <Empty icon="calendar" title={t.noRuns} />
      ) : (
        <Inline testID="child-counts" style={{ alignItems: 'flex-start' }}>
          {COUNTS.map(([kind, color]) => (
            <View key={kind} accessible style={{ flexGrow: 1, minWidth: 72 }}>
              <Text variant="display" color={color}>
                {counts[kind]}
              </Text>
              <Text variant="small" color="inkSoft">
                {t.counts[kind]}
              </Text>
            </View>
          ))}
        </Inline>
      )}
      <AnnouncedChanges day={today.day} />
      <Inline>
        <AnnounceButton today={today.day} />
      </Inline>
      <View>
        {vans.map((van) => (
          <VanLane
            key={van.id}
            van={van}
            clock={clock}
            names={names}
            roomy={vans.length <= MOST_VANS_DETAILED}
          />
        ))}
      </View>
    </Section>
  );
}
