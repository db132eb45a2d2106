import { SECOND } from '@pickup/core/seoul-time';
import { useEffect, useRef } from 'react';
import { prepareAlarm, ring } from '@/platform/alarm';
import { useText } from '@/text';
import { alarmText } from './text';

const RING_EVERY = 10 * SECOND;

/** Rings once for each cue that is new, and again and again while something `insists`. */
export function useSound(cues: readonly string[], insists: boolean): void {
  const t = useText(alarmText);
  const heard = useRef(new Set<string>());

  useEffect(() => void Promise.allSettled([prepareAlarm(t.name)]), [t]);

  useEffect(() => {
    if (cues.some((cue) => !heard.current.has(cue))) ring(t.ring);
    heard.current = new Set(cues);
  }, [cues, t]);

  useEffect(() => {
    if (!insists) return;
    const timer = setInterval(() => ring(t.ring), RING_EVERY);
    return () => clearInterval(timer);
  }, [insists, t]);
}
