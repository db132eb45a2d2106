import { listExceptions } from '@pickup/core/contract/exceptions';
import { getStudentDay, getToday } from '@pickup/core/contract/today';

/** The answers for which a change of exceptions waits. The whole roster is not among them. */
export const SHOWN_BY = [listExceptions, getStudentDay, getToday];
