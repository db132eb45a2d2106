import type { Board } from '@pickup/core/contract/board';
import { departureLabel } from '@pickup/core/timetable/times';
import { router } from 'expo-router';
import { useText } from '@/text';
import { followingRun } from './model/following-run';
import { boardText } from './text';
import { useRuns } from './use-board';

/** The way on to the van's next run. It takes this board's place, so Back still leads home. */
export function useFollowingRun(board: Board): { label: string; onPress: () => void } | undefined {
  const t = useText(boardText);
  const run = followingRun(useRuns().data?.runs ?? [], board);
  return (
    run && {
      label: t.followingRun([departureLabel(run), run.route.name].filter(Boolean).join(' ')),
      onPress: () => router.replace(`/board/${run.route.id}`),
    }
  );
}
