import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { commitNow } from '@/log';
import { useText } from '@/text';
import { Screen } from '@/ui/screen';
import { Failed, Loading } from '@/ui/states';
import { ChaperoneBoard } from './chaperone-board';
import { DriverBoard } from './driver-board';
import { boardText } from './text';
import { LogBanners } from './unsent/log-banners';
import { useBoard } from './use-board';

const commitOnLeaving = (): (() => void) => commitNow;

export function BoardScreen(): ReactNode {
  const t = useText(boardText);
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const { run, error, refetch, staleSince } = useBoard(routeId);
  useFocusEffect(commitOnLeaving);

  if (run?.board.duty === 'driver')
    return <DriverBoard board={run.board} staleSince={staleSince} />;
  if (run)
    return <ChaperoneBoard key={routeId + run.board.day} run={run} staleSince={staleSince} />;
  return (
    <Screen title={t.title} back="/home">
      {error ? <Failed error={error} onRetry={refetch} /> : <Loading />}
      <LogBanners />
    </Screen>
  );
}
