import type { PushWords } from '@pickup/core/pusher';
import type * as Twin from './alarm';

const PITCHES = [988, 740, 988, 740, 988, 740];
const NOTE_SECONDS = 0.25;

let audio: AudioContext | undefined;

function wakeAudio(): AudioContext {
  audio ??= new AudioContext();
  void Promise.allSettled([audio.resume()]);
  return audio;
}

// Safari lets a page make sound later only if its audio was started by a press.
export const prepareAlarm: typeof Twin.prepareAlarm = () => {
  addEventListener('click', wakeAudio, { capture: true });
  return Promise.resolve();
};

let playsUntil = 0;

function playNotes(): void {
  const context = wakeAudio();
  const start = context.currentTime;
  // While sound is not allowed this clock stands still, so rings do not pile up meanwhile.
  if (start < playsUntil) return;
  playsUntil = start + PITCHES.length * NOTE_SECONDS;

  const tone = new OscillatorNode(context, { type: 'triangle' });
  PITCHES.forEach((pitch, index) =>
    tone.frequency.setValueAtTime(pitch, start + index * NOTE_SECONDS),
  );
  tone.connect(context.destination);
  tone.start(start);
  tone.stop(playsUntil);
}

async function notify({ title, body }: PushWords): Promise<void> {
  const worker = await navigator.serviceWorker.getRegistration();
  await worker?.showNotification(title, { body, tag: 'in-app', requireInteraction: true });
}

export const ring: typeof Twin.ring = (words) => {
  playNotes();
  if (document.hidden) void Promise.allSettled([notify(words)]);
};

let timers: ReturnType<typeof setTimeout>[] = [];

export const ringAt: typeof Twin.ringAt = (moments, words) => {
  timers.forEach(clearTimeout);
  timers = moments.map((moment) => setTimeout(ring, moment - Date.now(), words));
  return Promise.resolve();
};

export const markTab: typeof Twin.markTab = (mark) => {
  const { title } = document;
  document.title = `${mark} · ${title}`;
  return () => void (document.title = title);
};
