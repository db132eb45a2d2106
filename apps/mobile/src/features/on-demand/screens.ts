// The administrators' screens, and others that are seldom seen and of no use without the server.
// Nothing that a run needs belongs here: a browser may have no service worker to keep it.
export { AcademyScreen } from '@/features/academy';
export { AccessLogScreen } from '@/features/access-log';
export {
  DeleteAccountScreen,
  PendingScreen,
  PrivacyScreen,
  ResetPasswordScreen,
  SignUpScreen,
} from '@/features/account/on-demand';
export { FamiliesScreen } from '@/features/families';
export { AdminLayout } from '@/features/frame/on-demand';
export { ImportScreen } from '@/features/import';
export { AcademyLogScreen, RouteLogScreen } from '@/features/notices/on-demand';
export { RoutesScreen } from '@/features/routes';
export { SafetyScreen } from '@/features/safety';
export { StaffScreen } from '@/features/staff';
export { ConsentScreen, DeletedScreen, StudentsScreen } from '@/features/students';
export { TimetablesScreen } from '@/features/timetables';
export { TodayScreen } from '@/features/today';
export { TripScreen, TripsScreen } from '@/features/trips';
export { WeekScreen } from '@/features/week';
