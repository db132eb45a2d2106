import type { Feature } from '../../http/feature.ts';
import { serveDeletion } from './deletion.ts';
import { rosterFiles } from './files/index.ts';
import { students } from './students.ts';

export {
  forgetImportedGuardians,
  forgetImportedStudents,
  forgetOldImports,
  importRecordsOf,
} from './files/forget.ts';
export { recordLinkConsent } from './link-consent.ts';
export { followNewDefault, muteNotices } from './mute-notices.ts';
export { removeStudent } from './save-student.ts';

export const roster: Feature = (api, services) => {
  students(api, services);
  serveDeletion(api);
  rosterFiles(api, services);
};
