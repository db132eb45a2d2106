import { endpoint } from './endpoint.ts';
import { ById } from './fields.ts';
import { XLSX_TYPE } from './spreadsheet.ts';

export const exportStudentData = endpoint({
  method: 'GET',
  path: '/students/:id/personal-data',
  access: 'admin',
  summary: 'Everything kept about a student and their guardians, deleted or not',
  params: ById,
  produces: XLSX_TYPE,
});

export const eraseStudentData = endpoint({
  method: 'DELETE',
  path: '/students/:id/personal-data',
  access: 'admin',
  summary: 'Delete a student and erase their names, phone numbers and notes for good',
  params: ById,
});

export const exportMyData = endpoint({
  method: 'GET',
  path: '/me/personal-data',
  access: 'user',
  summary: 'The caller’s account, their trips, and who has seen those trips’ positions',
  produces: XLSX_TYPE,
});
