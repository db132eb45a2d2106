import { seoulDay, seoulTime, type Day, type Moment } from '@pickup/core/seoul-time';
import { commonText } from './common';
import { textNow } from './language';

/** The time in Seoul, with its date unless that is the day in view. */
export function momentText(moment: Moment, dayInView: Day): string {
  const [day, time] = [seoulDay(moment), seoulTime(moment)];
  return day === dayInView ? time : `${textNow(commonText).day(day)} ${time}`;
}
