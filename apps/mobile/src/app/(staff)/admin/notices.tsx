export { AcademyLogScreen as default } from '@/features/notices';
