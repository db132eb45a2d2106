import { endpoint } from './endpoint.ts';
import { ById } from './fields.ts';
import { StudentOnDay } from './students.ts';
import { Version } from './version.ts';

export const restoreStudent = endpoint({
  method: 'POST',
  path: '/students/:id/restoration',
  access: 'admin',
  summary: 'Bring back a deleted student, with their rides on the routes that still exist',
  params: ById,
  response: StudentOnDay.extend({ version: Version }),
});
