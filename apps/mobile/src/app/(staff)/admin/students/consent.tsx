export { ConsentScreen as default } from '@/features/students';
