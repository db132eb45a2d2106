import type { NewException } from '@pickup/core/contract/exceptions';
import type { Route, Student } from '@pickup/core/contract/roster-entities';
import type { Day } from '@pickup/core/seoul-time';

/** A no-show is a tap, and has no form. */
export type FormException = Exclude<NewException, { kind: 'no_show' }>;

export interface ExceptionFormProps {
  title: string;
  student: Pick<Student, 'id' | 'name' | 'rides'>;
  /** The day that is offered first, whose rides the student has. */
  day: Day;
  /** The route whose board it was opened from, if any. */
  route?: Route;
  /** All of the user's routes. */
  routes: readonly Route[];
  save: (exception: FormException) => Promise<void>;
  onClose: () => void;
}

/** The routes on which the child is usually found, as options. */
export const usualRoutes = ({
  student,
  route,
  routes,
}: ExceptionFormProps): { value: string; label: string }[] =>
  routes
    .filter(({ id }) => id === route?.id || student.rides.some(({ routeId }) => routeId === id))
    .map(({ id, name }) => ({ value: id, label: name }));
