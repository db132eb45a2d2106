// The signed-in person's log. It outlives every screen, since what they did does.
import { createStore } from 'zustand/vanilla';
import { onContactChange } from '@/api/contact';
import { onFrontChange } from '@/platform/app-state';
import { onPageClose } from '@/platform/page-close';
import { recorder } from '@/recording';
import { takeBack } from '@/recording/set-aside';
import { holdConsent, whileLinked } from '@/session';
import { openCrewLog, type CrewLog } from './crew-log';
import { isAnswered } from './entry';
import { EMPTY_LOG, type LogState } from './journal';
import { ports } from './ports';
import { expireOtherLogs, shelfOf } from './shelf';

let current: CrewLog | undefined;

/** Empty while nobody of an academy is signed in. */
export const logState = createStore(() => EMPTY_LOG);

export function crewLog(): CrewLog {
  if (!current) throw new Error('Nobody of an academy is signed in');
  return current;
}

export const commitNow = (): void => void current?.commitNow();

function publish(state: LogState): Promise<void> {
  logState.setState(state);
  const consents = state.entries
    .filter((entry) => !isAnswered(entry))
    .flatMap(({ deed }) => (deed.kind === 'consent' ? deed.granted : []));
  return holdConsent(consents.at(-1));
}

whileLinked((user) => {
  const log = openCrewLog({ ...ports, shelf: shelfOf(user) });
  let unsubscribe: () => void;
  const opened = new Promise((resolve) => {
    unsubscribe = log.state.subscribe((state) => resolve(publish(state)));
  });
  // Points that were set aside wait for the log, which may hold the consent to them.
  void recorder.restore(opened.then(() => takeBack(user)));
  current = log;
  return () => {
    unsubscribe();
    log.close();
    current = undefined;
    logState.setState(EMPTY_LOG);
  };
});

onFrontChange((inFront) => void (inFront ? current?.recheck() : current?.commitNow()));
onContactChange(() => void current?.recheck());
onPageClose(() => current?.release());
void Promise.allSettled([expireOtherLogs()]);
