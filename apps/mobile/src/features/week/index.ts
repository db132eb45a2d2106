export { VanGrid } from './van-grid';
export { WeekScreen } from './week-screen';
