export { default, isHTTPError, isTimeoutError } from 'ky';
