export { ConsentScreen } from './consent-screen';
export { DeletedScreen } from './deleted-screen';
export { StudentsScreen } from './students-screen';
export { useStudentWords } from './use-student-words';
