import type { Board } from '@pickup/core/contract/board';
import type { ReactNode } from 'react';
import { useFollowingRun } from '../use-following-run';
import { FootButton } from './foot';

export function FollowingRunButton({ board }: { board: Board }): ReactNode {
  const following = useFollowingRun(board);
  return following && <FootButton kind="primary" testID="following-run" {...following} />;
}
