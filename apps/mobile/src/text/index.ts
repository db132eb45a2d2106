export { commonText } from './common';
export { errorText } from './errors';
export { issueText } from './issues';
export * from './language';
