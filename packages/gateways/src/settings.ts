import * as z from 'zod';

export const Key = z
  .string('is not set')
  .trim()
  .regex(/^[!-~]+$/, 'must be copied exactly as the gateway’s console shows it');

export const SenderNumber = z
  .string('is not set')
  .transform((typed) => typed.replace(/[\s()-]/g, '').replace(/^\+820?/, '0'))
  .pipe(z.string().regex(/^\d{8,11}$/, 'must be a Korean phone number, such as 02-000-1234'));

/** Keys and children's names cross this connection, so only loopback may go without TLS. */
export const BaseUrl = z
  .url('must be a web address')
  .regex(/^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/, 'must use https');

export const Timeout = z.coerce
  .number('must be a number')
  .min(100, 'must be 100 or more')
  .max(20_000, 'must be 20000 or less')
  .default(5000);

/** Requests a second, from one server. */
export const Rate = z.coerce.number('must be a number').min(1, 'must be 1 or more');
