export { TimetablesScreen as default } from '@/features/timetables';
