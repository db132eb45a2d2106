export { TellTimetableButton } from './timetable-sheet';
