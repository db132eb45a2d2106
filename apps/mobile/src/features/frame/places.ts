import type { IconName } from '@/ui/icon';
import type { frameText } from './text';

export interface Place {
  name: keyof typeof frameText.ko.places;
  href: string;
  icon: IconName;
  /** A screen that belongs here, though its address is not below this one. */
  alsoHolds?: string;
}

/** A phone's bottom tabs. */
export const MAIN_PLACES: Place[] = [
  { name: 'today', href: '/admin/today', icon: 'pin' },
  { name: 'students', href: '/admin/students', icon: 'people', alsoHolds: '/admin/import' },
  { name: 'routes', href: '/admin/routes', icon: 'route' },
  { name: 'staff', href: '/admin/staff', icon: 'person' },
  { name: 'trips', href: '/admin/trips', icon: 'van' },
];

export const OTHER_PLACES: Place[] = [
  { name: 'week', href: '/admin/week', icon: 'calendar' },
  { name: 'home', href: '/home', icon: 'check' },
  { name: 'notices', href: '/admin/notices', icon: 'message' },
  { name: 'families', href: '/admin/families', icon: 'link' },
  { name: 'safety', href: '/admin/safety', icon: 'shield' },
  { name: 'timetables', href: '/admin/timetables', icon: 'clock' },
  { name: 'academy', href: '/admin/academy', icon: 'school' },
  { name: 'accessLog', href: '/admin/access-log', icon: 'lock' },
  { name: 'settings', href: '/settings', icon: 'settings' },
];
