export { ExceptionList } from './exception-list';
export { ExceptionSheet } from './exception-sheet';
export { EXCEPTION_ICONS, exceptionsText, useExceptionText } from './text';
