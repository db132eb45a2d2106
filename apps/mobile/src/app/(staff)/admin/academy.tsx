export { AcademyScreen as default } from '@/features/academy';
