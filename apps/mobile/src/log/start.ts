import { recorder } from '@/recording';
import { logState } from '.';
import { knownBoards } from './aboard';
import { tellOfWaiting } from './guide-recorder';

logState.subscribe((after, before) =>
  tellOfWaiting(recorder, { before: before.entries, after: after.entries }, knownBoards),
);
