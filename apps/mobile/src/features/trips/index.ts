export { eventStop, placeText } from './event-stop';
export { tripText } from './text';
export { TripScreen } from './trip-screen';
export { spanText } from './trip-state';
export { TripsScreen } from './trips-screen';
