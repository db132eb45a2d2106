import { NOTICE_TYPES } from '../runs/taps.ts';
import type { MessageType } from '../contract/notice.ts';
import { koreanDay } from '../families/korean-day.ts';
import { isPass } from '../families/passes.ts';
import { seoulDay } from '../seoul-time.ts';
import type { MessageFacts, MessageVariables } from './compose.ts';
import { RIDE_SEPARATOR, TOPIC_OF } from './news.ts';

const isNotice = (type: MessageType): boolean => NOTICE_TYPES.some((it) => it === type);
const isAboutDays = (type: MessageType): boolean => type === 'absence' || type === 'absence_undone';
const isAnswer = (type: MessageType): boolean =>
  type === 'request_accepted' || type === 'request_refused';
/** A day's name begins that of each of its rides. */
const overlap = (a: string, b: string): boolean => a.startsWith(b) || b.startsWith(a);
const daysOf = ({ variables }: MessageFacts): string[] => variables.days?.split(', ') ?? [];
const ridesOf = ({ rides }: MessageVariables): string[] => rides?.split(RIDE_SEPARATOR) ?? [];

function replacesNews(later: MessageVariables, earlier: MessageVariables): boolean {
  if (!later.news || !earlier.news) return false;
  const [topic, earlierTopic] = [TOPIC_OF[later.news], TOPIC_OF[earlier.news]];
  if (earlierTopic === 'timetable') return topic === 'timetable';
  const sameRide =
    later.days === earlier.days && ridesOf(later).some((it) => ridesOf(earlier).includes(it));
  const endsDelay = topic === 'cancellation' && earlierTopic === 'delay';
  return sameRide && (topic === earlierTopic || endsDelay || later.news === 'cancellation');
}

/** What is still true of an announcement, if a later one replaces only some of its rides. */
export function remainderOf(
  earlier: MessageVariables,
  later: MessageVariables,
): MessageVariables | null {
  const others = ridesOf(earlier).filter((ride) => !ridesOf(later).includes(ride));
  if (others.length === 0 || !replacesNews(later, earlier)) return null;
  return { ...earlier, rides: others.join(RIDE_SEPARATOR) };
}

/** Whether `earlier` would mislead someone who has read `later`. Both are about the same child. */
export function supersedes(later: MessageFacts, earlier: MessageFacts): boolean {
  if (isPass(earlier.type) || isAnswer(earlier.type)) return false;
  if (earlier.type === 'announcement') return replacesNews(later.variables, earlier.variables);
  // A notice says where the child is, which settles whatever was said or taken back before it.
  if (!isAboutDays(earlier.type)) return isNotice(later.type);

  const days = daysOf(earlier);
  if (isAboutDays(later.type))
    return daysOf(later).some((day) => days.some((it) => overlap(it, day)));
  return later.type === 'boarding' && days.includes(koreanDay(seoulDay(later.occurredAt)));
}
