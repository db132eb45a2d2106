export { GridLegend } from './grid-legend';
export { VanGrid } from './van-grid';
export { WeekScreen } from './week-screen';
