import { accountErrors } from './errors/accounts.ts';
import { deliveryErrors } from './errors/delivery.ts';
import { generalErrors } from './errors/general.ts';
import { guardianErrors } from './errors/guardian.ts';
import { importErrors } from './errors/roster-files.ts';
import { rosterErrors } from './errors/roster.ts';
import { safetyErrors } from './errors/safety.ts';
import { sendErrors } from './errors/sends.ts';

export const ERRORS = {
  ...generalErrors,
  ...accountErrors,
  ...rosterErrors,
  ...importErrors,
  ...sendErrors,
  ...deliveryErrors,
  ...safetyErrors,
  ...guardianErrors,
};

export type ErrorCode = keyof typeof ERRORS;

export const isErrorCode = (code: string): code is ErrorCode => Object.hasOwn(ERRORS, code);

/** A refusal by the server: thrown there, and thrown again by whichever client receives it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message = ERRORS[code].en) {
    super(message);
    this.code = code;
    this.status = ERRORS[code].status;
  }
}

/** What is out of the caller's reach answers exactly as what does not exist. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw new ApiError('not_found');
  return row;
}
