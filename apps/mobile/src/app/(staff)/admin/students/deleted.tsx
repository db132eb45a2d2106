export { DeletedScreen as default } from '@/features/students';
