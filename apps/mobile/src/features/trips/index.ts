export { eventStop } from './event-stop';
export { tripText } from './text';
export { TripScreen } from './trip-screen';
export { TripStateChip } from './trip-state';
export { spanText, TripsScreen } from './trips-screen';
