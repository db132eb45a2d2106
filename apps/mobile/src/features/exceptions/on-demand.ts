export { ClassChangeButton } from './class-change-button';
