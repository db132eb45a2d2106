/** What an announcement can say. Each is the code of its template, and has one topic. */
export const TOPIC_OF = {
  delay: 'delay',
  delay_undone: 'delay',
  cancellation: 'cancellation',
  cancellation_undone: 'cancellation',
  van_change: 'van',
  van_change_undone: 'van',
  timetable: 'timetable',
} as const;
export type News = keyof typeof TOPIC_OF;

/** Between the names of the rides that one announcement is about, as in `등원·하원`. */
export const RIDE_SEPARATOR = '·';
