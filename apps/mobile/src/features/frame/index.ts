export { Crashed, FirstScreen, RootLayout } from './root-layout';
export { StaffLayout } from './staff-layout';
