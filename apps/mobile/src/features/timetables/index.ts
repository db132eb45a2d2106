export { FromDayField } from './from-day-field';
export { MissedEditsBanner } from './missed-edits';
export { TimetableSwitch } from './timetable-switch';
export { TimetablesScreen } from './timetables-screen';
