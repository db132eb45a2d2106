import { listAlerts } from '@pickup/core/contract/alerts';
import { getOpenDrill } from '@pickup/core/contract/incidents';
import { SECOND } from '@pickup/core/seoul-time';
import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useAnswer } from '@/api/queries';
import { markTab } from '@/platform/alarm';
import { onFrontChange } from '@/platform/app-state';
import { useUser } from '@/session';
import { useText } from '@/text';
import { namesOf } from '../names';
import { alertText } from '../text';
import { AlarmBar } from './alarm-bar';
import { cueOf, insistsOn } from './cues';
import { useOwnAlarms } from './own-alarm-banner';
import { alarmText } from './text';
import { useAnswers } from './use-answers';
import { usePush } from './use-push';
import { useSound } from './use-sound';

/** These screens show the banners themselves, where they push no row from under a finger. */
const SHOWS_ALERTS = /^\/(home|admin\/today|board\/[^/]+)?$/;

/** A hidden tab has no live stream, and its title and sound matter most then. */
function usePollingWhileHidden(): {
  refetchInterval: number | false;
  refetchIntervalInBackground: true;
} {
  const [inFront, setInFront] = useState(true);
  useEffect(() => onFrontChange(setInFront), []);
  const polls = Platform.OS === 'web' && !inFront;
  return { refetchInterval: polls && 15 * SECOND, refetchIntervalInBackground: true };
}

/** Makes open alerts heard and seen on every screen of a linked user. Mount it once. */
export function Alarm(): ReactNode {
  const t = useText(alarmText);
  const words = useText(alertText);
  const user = useUser();
  const path = usePathname();
  const polling = usePollingWhileHidden();
  const { data: alerts = [], isError: isCutOff } = useAnswer(listAlerts, undefined, polling);
  const drill = useAnswer(getOpenDrill, undefined, polling).data?.drill;
  const { unanswered } = useAnswers(alerts);
  const ownAlarms = useOwnAlarms(unanswered);
  usePush();

  const calls = unanswered.map((alert) => ({
    cue: cueOf(alert),
    title: words.title[alert.kind](namesOf(alert.students, words.andOthers)),
    insists: insistsOn(alert, user, isCutOff),
  }));
  for (const { routeId, title } of ownAlarms)
    calls.unshift({ cue: routeId, title, insists: false });
  const isReal = calls.length > 0;
  if (drill) calls.push({ cue: drill.id, title: t.drill, insists: false });

  useSound(
    calls.map(({ cue }) => cue),
    calls.some(({ insists }) => insists),
  );
  const count = calls.length;
  useEffect(() => (count > 0 ? markTab(t.tabMark(count)) : undefined), [count, t]);

  const [first] = calls;
  if (!first || SHOWS_ALERTS.test(path)) return null;
  const title = count > 1 ? `${first.title} ${t.andMore(count - 1)}` : first.title;
  return <AlarmBar key={path} title={title} tone={isReal ? 'danger' : 'caution'} />;
}
