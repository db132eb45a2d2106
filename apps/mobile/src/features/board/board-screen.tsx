import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useText } from '@/text';
import { Screen } from '@/ui/screen';
import { Failed, Loading } from '@/ui/states';
import { ChaperoneBoard } from './chaperone-board';
import { RedRow } from './dock/red-row';
import { DriverBoard } from './driver-board';
import { useBoard } from './offline/use-board';
import { needsAttention } from './sends/pending-send';
import { sendQueue, useSends } from './sends/use-sends';
import { boardText } from './text';

const commitOnLeaving = (): (() => void) => sendQueue().commitNow;

export function BoardScreen(): ReactNode {
  const t = useText(boardText);
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const { data: board, error, refetch, ...age } = useBoard(routeId);
  const allSends = useSends();
  const sends = useMemo(() => allSends.filter((it) => it.routeId === routeId), [allSends, routeId]);
  useFocusEffect(commitOnLeaving);

  if (board?.duty === 'driver') return <DriverBoard board={board} staleSince={age.staleSince} />;
  if (board)
    return <ChaperoneBoard key={routeId + board.day} board={board} sends={sends} {...age} />;
  return (
    <Screen title={t.title} back="/home">
      {error ? <Failed error={error} onRetry={refetch} /> : <Loading />}
      {sends.filter(needsAttention).map((send) => (
        <RedRow key={send.localId} send={send} />
      ))}
    </Screen>
  );
}
