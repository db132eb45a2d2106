export { CallSheet } from './call-sheet';
