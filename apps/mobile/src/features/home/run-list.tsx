import type { Run } from '@pickup/core/contract/board';
import { routeOf } from '@pickup/core/contract/crew-log';
import { MINUTE } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { logState } from '@/log';
import { needsAttention } from '@/log/entry';
import { useText } from '@/text';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { isToDo, orderRuns, type StagedRun } from './order-runs';
import { owesCheck } from './owed-checks';
import { RunRow } from './run-row';
import { homeText } from './text';

/** What is still to do, with the next run as a sign, and then the rest of the day. */
export function RunList({ runs }: { runs: readonly Run[] }): ReactNode {
  const t = useText(homeText);
  const ordered = orderRuns(runs, useNow(MINUTE));
  const unsent = useStore(
    logState,
    useShallow(({ entries }) => entries.filter(needsAttention)),
  );
  const toDo = ordered.filter(isToDo);
  const rest = ordered.slice(toDo.length);
  // The empty-van check comes before any run.
  const next = runs.some(owesCheck) ? undefined : toDo.find(({ stage }) => stage !== 'untapped');
  const row = (run: StagedRun): ReactNode => (
    <RunRow
      key={run.route.id}
      run={run}
      next={run === next}
      unsent={unsent.filter(({ deed }) => routeOf(deed) === run.route.id).length}
    />
  );
  return (
    <View>
      {toDo.map(row)}
      {toDo.length > 0 && rest.length > 0 && (
        <Text
          role="heading"
          aria-level={2}
          variant="strong"
          color="inkSoft"
          style={{ paddingTop: 32 }}
        >
          {t.rest}
        </Text>
      )}
      {rest.map(row)}
    </View>
  );
}
